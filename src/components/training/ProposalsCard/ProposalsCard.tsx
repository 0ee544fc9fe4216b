import { useTranslation } from 'react-i18next';
import { acceptProposal, type Proposal } from '@src/core/lifting/progression';
import type { Edit } from '@src/core/routines/edits';
import { useFormat } from '@src/i18n/format';
import { Row, Stack } from '../../layout/Stack/Stack';
import { Button } from '../../ui/Button/Button';
import { Card } from '../../ui/Card/Card';
import { Text } from '../../ui/Text/Text';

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
    if (proposals.length === 0) return null;
    return (
        <Card label={t('timer.proposal.title')}>
            {proposals.map((proposal) => {
                const acceptLabel = t('timer.proposal.accept', {
                    weight: format.load(proposal.toKg),
                });
                return (
                    <Row key={proposal.itemId} wraps justify="flex-end">
                        <Stack gap="none" style={{ flexGrow: 1, flexBasis: 140 }}>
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
                    </Row>
                );
            })}
        </Card>
    );
};
