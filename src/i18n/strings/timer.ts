import { defineStrings } from '../defineStrings';

export const timer = defineStrings({
    phase: {
        ready: ['Get ready', 'Prepárate', 'Prepare-se'],
        work: ['Work', 'Trabajo', 'Execução'],
        left: ['Left', 'Izquierda', 'Esquerda'],
        switch: ['Switch sides', 'Cambia de lado', 'Troque de lado'],
        right: ['Right', 'Derecha', 'Direita'],
        shortRest: ['Rest', 'Descanso', 'Descanso'],
        longRest: ['Long rest', 'Descanso largo', 'Descanso longo'],
        idle: ['Rest', 'Descanso', 'Descanso'],
    },

    remaining: ['{{duration}} left', 'Faltan {{duration}}', 'Faltam {{duration}}'],

    setNumber: [
        'Set {{number}}/{{total}}',
        'Serie {{number}}/{{total}}',
        'Série {{number}}/{{total}}',
    ],
    warmupNumber: [
        'Warm-up {{number}}/{{total}}',
        'Calentamiento {{number}}/{{total}}',
        'Aquecimento {{number}}/{{total}}',
    ],
    roundNumber: [
        'Round {{number}}/{{total}}',
        'Ronda {{number}}/{{total}}',
        'Rodada {{number}}/{{total}}',
    ],
    next: ['Next', 'Luego', 'A seguir'],
    nothingNext: ['End of the workout', 'Fin del entrenamiento', 'Fim do treino'],
    openEndedNext: ['Add more, or finish', 'Añade más o finaliza', 'Adicione ou conclua'],
    lastTime: ['Last time: {{set}}', 'Última vez: {{set}}', 'Última vez: {{set}}'],
    totalTime: ['Total {{time}}', 'Total {{time}}', 'Total {{time}}'],
    pause: ['Pause', 'Pausar', 'Pausar'],
    resume: ['Resume', 'Seguir', 'Retomar'],
    skip: ['Skip', 'Saltar', 'Pular'],
    previous: ['Previous', 'Anterior', 'Anterior'],
    done: ['Done', 'Hecho', 'Feito'],
    end: ['End', 'Terminar', 'Encerrar'],
    finish: ['Finish', 'Finalizar', 'Concluir'],
    addTime: [
        'Add {{seconds}} seconds',
        'Añadir {{seconds}} segundos',
        'Adicionar {{seconds}} segundos',
    ],
    removeTime: [
        'Take off {{seconds}} seconds',
        'Quitar {{seconds}} segundos',
        'Tirar {{seconds}} segundos',
    ],
    showExercise: ['Show exercise', 'Ver ejercicio', 'Ver exercício'],
    sounds: ['Voice and sounds', 'Voz y sonidos', 'Voz e sons'],
    logged: ['Logged: {{set}}', 'Registrado: {{set}}', 'Registrado: {{set}}'],
    skipped: ['Set skipped', 'Serie saltada', 'Série pulada'],

    applyWeight: [
        'Use {{weight}} for the next sets',
        'Usar {{weight}} en las siguientes',
        'Usar {{weight}} nas próximas',
    ],
    backfillWeight: [
        'Use {{weight}} for the earlier sets',
        'Usar {{weight}} en las anteriores',
        'Usar {{weight}} nas anteriores',
    ],
    roundDone: ['Round done', 'Ronda hecha', 'Rodada feita'],
    plates: {
        title: ['Plates', 'Discos', 'Anilhas'],
        bar: ['Bar', 'Barra', 'Barra'],
        perSide: ['Each side: {{plates}}', 'Por lado: {{plates}}', 'Por lado: {{plates}}'],
        emptyBar: ['Just the bar', 'Solo la barra', 'Só a barra'],
        total: ['makes {{weight}}', 'suma {{weight}}', 'dá {{weight}}'],
    },
    endSheet: {
        title: ['End this workout?', '¿Terminar el entrenamiento?', 'Encerrar o treino?'],
        hint_zero: [
            'No sets done yet, so nothing will be saved.',
            'Aún no has hecho ninguna serie, así que no se guardará nada.',
            'Nenhuma série foi feita, então nada será salvo.',
        ],
        hint_one: [
            'The set you did will be saved.',
            'Se guardará la serie que hiciste.',
            'A série que você fez será salva.',
        ],
        hint_other: [
            'The {{count}} sets you did will be saved.',
            'Se guardarán las {{count}} series que hiciste.',
            'As {{count}} séries que você fez serão salvas.',
        ],
        confirm: ['End workout', 'Terminar entrenamiento', 'Encerrar treino'],
        hold: ['Hold to end', 'Mantén para terminar', 'Segure para encerrar'],
    },
    abandon: {
        title: ['Abandon {{name}}?', '¿Abandonar {{name}}?', 'Abandonar {{name}}?'],
        hint: [
            'Only one workout can run at a time. The sets you did stay in your history.',
            'Solo puede haber un entrenamiento a la vez. Las series que hiciste quedan en tu historial.',
            'Só pode haver um treino por vez. As séries que você fez ficam no histórico.',
        ],
        confirm: ['Abandon and start', 'Abandonar y empezar', 'Abandonar e começar'],
    },
    unsaved: [
        "Your workout isn't saved yet",
        'Tu entrenamiento aún no se ha guardado',
        'Seu treino ainda não foi salvo',
    ],
    nothingSaved: [
        'No sets were done, so nothing was saved',
        'No hiciste ninguna serie, así que no se guardó nada',
        'Nenhuma série foi feita, então nada foi salvo',
    ],
    plan: {
        title: ['This workout', 'Este entreno', 'Este treino'],
        addSet: ['Add a set', 'Añadir una serie', 'Adicionar série'],
        addRound: ['Add a round', 'Añadir una ronda', 'Adicionar rodada'],
        backToTimer: ['Back to timer', 'Volver al timer', 'Voltar ao timer'],
    },
    quick: {
        title: ['Quick timer', 'Timer rápido', 'Timer rápido'],
        kind: ['Type of timer', 'Tipo de timer', 'Tipo de timer'],
        intervals: ['Intervals', 'Intervalos', 'Intervalado'],
    },
    summary: {
        title: ['Summary', 'Resumen', 'Resumo'],
        headline: ['Workout complete', 'Entrenamiento terminado', 'Treino concluído'],
        keepTitle: ['Keep the changes?', '¿Conservar los cambios?', 'Manter alterações?'],
        keepHint: [
            "Today's exercises or weights differ from your routine “{{name}}”.",
            'Los ejercicios o pesos de hoy no son los de tu rutina «{{name}}».',
            'Os exercícios ou as cargas de hoje não são os da sua rotina “{{name}}”.',
        ],
        keep: ['Update routine', 'Actualizar rutina', 'Atualizar rotina'],
        decline: ['Only today', 'Solo por hoy', 'Só por hoje'],
        kept: ['Routine updated', 'Rutina actualizada', 'Rotina atualizada'],
    },
    proposal: {
        title: ['For next time', 'Para la próxima', 'Para a próxima'],
        allRepsHit: [
            'You hit every rep at {{weight}}.',
            'Completaste todas las repeticiones con {{weight}}.',
            'Você fez todas as repetições com {{weight}}.',
        ],
        repeatedMisses: [
            'You missed reps at {{weight}} three times in a row.',
            'Te faltaron repeticiones con {{weight}} tres veces seguidas.',
            'Faltaram repetições com {{weight}} três vezes seguidas.',
        ],
        accepted: [
            '{{name}}: {{weight}} next time',
            '{{name}}: {{weight}} la próxima vez',
            '{{name}}: {{weight}} na próxima vez',
        ],
        accept: ['Use {{weight}}', 'Usar {{weight}}', 'Usar {{weight}}'],
    },
    notification: {
        topic: ['Workout timer', 'Timer de entrenamiento', 'Timer de treino'],
        reopenHint: [
            'Open Repique to keep the alerts coming.',
            'Abre Repique para seguir recibiendo avisos.',
            'Abra o Repique para continuar recebendo avisos.',
        ],
    },
    speech: {
        setNumber: [
            'Set {{number}} of {{total}}',
            'Serie {{number}} de {{total}}',
            'Série {{number}} de {{total}}',
        ],
        warmupNumber: [
            'Warm-up {{number}} of {{total}}',
            'Calentamiento {{number}} de {{total}}',
            'Aquecimento {{number}} de {{total}}',
        ],
        roundNumber: [
            'Round {{number}} of {{total}}',
            'Ronda {{number}} de {{total}}',
            'Rodada {{number}} de {{total}}',
        ],
        left: ['Left side', 'Lado izquierdo', 'Lado esquerdo'],
        right: ['Right side', 'Lado derecho', 'Lado direito'],
        amrap: [
            'As many rounds as you can in {{duration}}',
            'Tantas rondas como puedas en {{duration}}',
            'O máximo de rodadas em {{duration}}',
        ],
        timeUp: [
            'Time. Check your rounds and finish',
            'Tiempo. Revisa tus rondas y finaliza',
            'Tempo. Confira as rodadas e conclua',
        ],
        reps_one: ['{{count}} rep', 'una repetición', 'uma repetição'],
        reps_other: ['{{count}} reps', '{{count}} repeticiones', '{{count}} repetições'],
        seconds_one: ['{{count}} second', 'un segundo', 'um segundo'],
        seconds_other: ['{{count}} seconds', '{{count}} segundos', '{{count}} segundos'],
        minutes: ['{{minutes}} minutes', '{{minutes}} minutos', '{{minutes}} minutos'],
        metres: ['{{metres}} metres', '{{metres}} metros', '{{metres}} metros'],
        kg: ['{{weight}} kilos', '{{weight}} kilos', '{{weight}} quilos'],
        lb: ['{{weight}} pounds', '{{weight}} libras', '{{weight}} libras'],
    },
});
