import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { countSets } from '@src/core/sessions/figures';
import type { Session } from '@src/core/sessions/session';
import { useFormat } from '@src/i18n/format';
import { Figures } from '../../ui/Figures/Figures';

export const useSessionFigures = (session: Session) => {
    const { t } = useTranslation();
    const format = useFormat();
    const isForTime = session.blocks.some(({ kind }) => kind === 'forTime');
    return compact([
        {
            caption: t('history.figures.duration'),
            value: isForTime ? format.clock(session.durationS) : format.duration(session.durationS),
        },
        { caption: t('history.figures.sets'), value: format.number(countSets(session.exercises)) },
        session.volumeKg > 0 && {
            caption: t('history.figures.volume'),
            value: format.weight(session.volumeKg, 0),
        },
    ]);
};

export const SessionFigures = ({
    session,
    isOnAccent,
}: {
    session: Session;
    isOnAccent?: boolean;
}) => <Figures figures={useSessionFigures(session)} isOnAccent={isOnAccent} />;
