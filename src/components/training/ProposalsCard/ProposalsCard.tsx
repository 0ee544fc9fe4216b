import { useTranslation } from 'react-i18next';
import { acceptProposal, type Proposal } from '@src/core/lifting/progression';
import type { Edit } from '@src/core/routines/edits';
import { useFormat } from '@src/i18n/format';
import { useTheme } from '@src/theme/theme';
import { Row, Stack } from '../../layout/Stack/Stack';
import { Button } from '../../ui/Button/Button';
import { Card } from '../../ui/Card/Card';
import { Text } from '../../ui/Text/Text';

/** In a narrower card, at the default text size, each button goes under its text. */
const MIN_ROW_WIDTH = 300;

interface ItemProposal extends Proposal {
    itemId: string;
    name: string;
}

interface ProposalsCardProps {
    proposals: ItemProposal[];
    onAccept: (edit: Edit, proposal: ItemProposal) => void;
}

export const ProposalsCard = ({ proposals, onAccept }: ProposalsCardProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { cardLineWidth, fontScale } = useTheme();
    if (proposals.length === 0) return null;

    const isRow = cardLineWidth / fontScale >= MIN_ROW_WIDTH;
    const Layout = isRow ? Row : Stack;
    return (
        <Card label={t('timer.proposal.title')}>
            {proposals.map((proposal) => {
                const acceptLabel = t('timer.proposal.accept', {
                    weight: format.load(proposal.toKg),
                });
                return (
                    <Layout key={proposal.itemId} gap="small">
                        <Stack gap="none" grows={isRow}>
                            <Text variant="strong">{proposal.name}</Text>
                            <Text variant="small" color="muted">
                                {t(`timer.proposal.${proposal.reason}`, {
                                    weight: format.load(proposal.fromKg),
                                })}
                            </Text>
                        </Stack>
                        <Button
                            variant="secondary"
                            label={acceptLabel}
                            spokenLabel={`${proposal.name}: ${acceptLabel}`}
                            onPress={() =>
                                onAccept(acceptProposal(proposal.itemId, proposal), proposal)
                            }
                        />
                    </Layout>
                );
            })}
        </Card>
    );
};
