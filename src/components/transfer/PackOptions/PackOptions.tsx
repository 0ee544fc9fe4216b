import { useTranslation } from 'react-i18next';
import { MEGABYTE } from '@src/core/bytes';
import { bytesOf, type PackedVideo, type Packing } from '@src/core/packages/manifest';
import { useFormat } from '@src/i18n/format';
import { Toggle } from '../../fields/Toggle/Toggle';
import { Button } from '../../ui/Button/Button';
import { PasswordField } from '../PasswordField/PasswordField';

interface PackOptionsProps {
    packing: Packing;
    onChange: (packing: Packing) => void;
    videos: readonly PackedVideo[];
    protectHint?: string;
    passwordHint: string;
    suggestPassword: () => string;
}

export const PackOptions = ({
    packing,
    onChange,
    videos,
    protectHint,
    passwordHint,
    suggestPassword,
}: PackOptionsProps) => {
    const { t } = useTranslation();
    const size = useFormat().amount(Math.max(0.1, bytesOf(videos) / MEGABYTE), 'MB', 1);
    const setPassword = (password: string | null) => onChange({ ...packing, password });
    return (
        <>
            {videos.length > 0 && (
                <Toggle
                    label={t('transfer.includeVideos')}
                    hint={`${t('transfer.videos', { count: videos.length })} · ${size}`}
                    isOn={packing.hasVideos}
                    onChange={(hasVideos) => onChange({ ...packing, hasVideos })}
                />
            )}
            <Toggle
                label={t('transfer.password.protect')}
                hint={protectHint}
                isOn={packing.password !== null}
                onChange={(isOn) => setPassword(isOn ? '' : null)}
            />
            {packing.password !== null && (
                <>
                    <PasswordField
                        isInitiallyVisible
                        autoFocus
                        hint={passwordHint}
                        value={packing.password}
                        onChange={setPassword}
                    />
                    <Button
                        variant="quiet"
                        icon="dice-outline"
                        label={t('transfer.password.suggest')}
                        onPress={() => setPassword(suggestPassword())}
                    />
                </>
            )}
        </>
    );
};
