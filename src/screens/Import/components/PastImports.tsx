import { useTranslation } from 'react-i18next';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { localDateOf } from '@src/core/time/localDate';
import { usePastImports } from '@src/data/transfer/receiving';
import { useFormat } from '@src/i18n/format';
import { useUndoQuestion } from '../hooks/useUndoQuestion';
import { useSummaryFigures } from './SummaryCard';

export const PastImports = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const figuresOf = useSummaryFigures();
    const [dialog, askToUndo] = useUndoQuestion();
    const imports = usePastImports().data ?? [];
    if (imports.length === 0) return null;

    return (
        <Card label={t('transfer.start.past')}>
            {imports.map(({ id, app, createdAt, summary }) => {
                const name = `${t(`transfer.app.${app}`)} · ${format.date(localDateOf(createdAt))}`;
                const [main] = figuresOf(summary);
                return (
                    <ListRow
                        key={id}
                        title={name}
                        detail={main && `${main.caption}: ${main.value}`}
                        actions={[
                            {
                                icon: 'arrow-undo-outline',
                                label: t('transfer.log.undoNamed', { name }),
                                onPress: () => askToUndo(id),
                            },
                        ]}
                    />
                );
            })}
            {dialog}
        </Card>
    );
};
