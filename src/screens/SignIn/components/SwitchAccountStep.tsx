import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionTile } from '@src/components/account/OptionTile/OptionTile';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Button } from '@src/components/ui/Button/Button';
import type { SignIn } from '@src/core/account/account';
import { formatEmail } from '@src/core/text/formatEmail';
import { useSwitchAccount } from '@src/data/account';
import { useSyncSummary } from '@src/data/sync';
import { StepHeading } from './StepHeading';

const CHOICES = ['erase', 'merge'] as const;

/** Neither choice is preselected: one deletes data, and the other uploads it to another account. */
export const SwitchAccountStep = ({ signIn, onDone }: { signIn: SignIn; onDone: () => void }) => {
    const { t } = useTranslation();
    const switchAccount = useSwitchAccount();
    const [choice, setChoice] = useState<(typeof CHOICES)[number] | null>(null);

    const hasCloudCopy = !!useSyncSummary().data?.syncedAt;
    const details = {
        erase: t(
            hasCloudCopy ? 'account.switching.eraseHint' : 'account.switching.eraseUnsyncedHint',
        ),
        merge: t('account.switching.mergeHint'),
    };

    const submitChoice = () => {
        if (choice) switchAccount.mutate({ signIn, data: choice }, { onSuccess: onDone });
    };

    return (
        <Page
            title={t('account.switching.title')}
            footer={
                <Button
                    grows
                    variant={choice === 'erase' ? 'danger' : 'primary'}
                    label={t(
                        choice === 'erase' ? 'account.switching.eraseAction' : 'common.continue',
                    )}
                    isDisabled={!choice}
                    isBusy={switchAccount.isPending}
                    onPress={submitChoice}
                />
            }
        >
            <StepHeading
                title={t('account.switching.heading')}
                message={t('account.switching.intro', { email: formatEmail(signIn.account.email) })}
            />
            <Stack role="radiogroup" aria-label={t('account.switching.heading')}>
                {CHOICES.map((option) => (
                    <OptionTile
                        key={option}
                        title={t(`account.switching.${option}`)}
                        detail={details[option]}
                        isSelected={option === choice}
                        onPress={() => setChoice(option)}
                    />
                ))}
            </Stack>
        </Page>
    );
};
