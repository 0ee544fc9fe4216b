import { useTranslation } from 'react-i18next';
import { BODY_LIMITS, SEXES, type Profile } from '@src/core/profile/profile';
import { useFormat } from '@src/i18n/format';
import { NumberField } from '../../fields/NumberField/NumberField';
import { Segments } from '../../fields/Segments/Segments';
import { WeightField } from '../../fields/WeightField/WeightField';
import { Columns } from '../../layout/Columns/Columns';

const CM_PER_INCH = 2.54;
const MIN_AGE = 10;
const MAX_HEIGHT_M = BODY_LIMITS.heightCm.max / 100;

/** Many people write their height in metres, such as 1,78. */
const normalizeHeightCm = (height: number) =>
    height > 1 && height <= MAX_HEIGHT_M ? height * 100 : height;

export interface Body extends Pick<Profile, 'sex' | 'birthYear' | 'heightCm'> {
    weightKg: number | null;
}

export const BodyFields = ({ body, onChange }: { body: Body; onChange: (body: Body) => void }) => {
    const { t } = useTranslation();
    const isImperial = useFormat().unit === 'lb';
    const optional = (field: Exclude<keyof Body, 'sex'>) => ({
        value: body[field],
        range: BODY_LIMITS[field],
        onChange: (value: number) => onChange({ ...body, [field]: value }),
        onClear: () => onChange({ ...body, [field]: null }),
    });

    const totalInches = body.heightCm === null ? null : Math.round(body.heightCm / CM_PER_INCH);
    const feet = totalInches === null ? null : Math.floor(totalInches / 12);
    const inches = totalInches === null ? null : totalInches % 12;
    const setHeight = (ft: number | null, inch: number | null) =>
        onChange({ ...body, heightCm: ft && (ft * 12 + (inch ?? 0)) * CM_PER_INCH });

    return (
        <>
            <Segments
                label={t('settings.profile.sex')}
                options={SEXES}
                labelOf={(sex) => t(`settings.profile.${sex}`)}
                value={body.sex}
                onChange={(sex) => onChange({ ...body, sex })}
            />
            <Columns>
                <NumberField
                    label={t('settings.profile.birthYear')}
                    {...optional('birthYear')}
                    range={{ ...BODY_LIMITS.birthYear, max: new Date().getFullYear() - MIN_AGE }}
                />
                <WeightField
                    isBodyWeight
                    label={t('settings.profile.weight')}
                    {...optional('weightKg')}
                />
                {!isImperial && (
                    <NumberField
                        label={t('settings.profile.height', { unit: 'cm' })}
                        decimals={1}
                        normalizeValue={normalizeHeightCm}
                        {...optional('heightCm')}
                    />
                )}
                {isImperial && (
                    <NumberField
                        label={t('settings.profile.height', { unit: 'ft' })}
                        value={feet}
                        range={{ min: 3, max: 7 }}
                        onChange={(ft) => setHeight(ft, inches)}
                        onClear={() => setHeight(null, null)}
                    />
                )}
                {isImperial && (
                    <NumberField
                        label={t('settings.profile.height', { unit: 'in' })}
                        value={inches || null}
                        range={{ min: 0, max: 11 }}
                        onChange={(inch) => setHeight(feet ?? 5, inch)}
                        onClear={() => setHeight(feet, 0)}
                        placeholder="0"
                    />
                )}
            </Columns>
        </>
    );
};
