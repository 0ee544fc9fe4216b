import { defineStrings } from '../defineStrings';

export const videos = defineStrings({
    demonstration: ['Animated demonstration', 'Demostración animada', 'Demonstração animada'],
    ownVideo: ['Your video', 'Tu video', 'Seu vídeo'],
    needsConnection: [
        'Video needs a connection',
        'El video necesita conexión',
        'O vídeo precisa de conexão',
    ],
    unplayable: [
        "This phone can't play this video",
        'Este teléfono no puede reproducir este video',
        'Este celular não consegue reproduzir este vídeo',
    ],
    play: ['Play video', 'Reproducir video', 'Reproduzir vídeo'],
    pause: ['Pause video', 'Pausar video', 'Pausar vídeo'],
    watch: ['Watch {{name}}', 'Ver {{name}}', 'Ver {{name}}'],
    halfSpeed: ['Half speed', 'Cámara lenta', 'Câmera lenta'],
    fullScreen: ['Full screen', 'Pantalla completa', 'Tela cheia'],
    view: {
        label: ['Video to show', 'Video que se muestra', 'Vídeo exibido'],
        demonstration: ['Animation', 'Animación', 'Animação'],
        both: ['Both', 'Ambos', 'Ambos'],
        own: ['Your video', 'Tu video', 'Seu vídeo'],
    },
    own: {
        record: ['Record reference', 'Grabar referencia', 'Gravar referência'],
        recordHint: [
            'Up to {{seconds}} seconds, without sound. It stays on this phone.',
            'Hasta {{seconds}} segundos, sin sonido. Se queda en este teléfono.',
            'Até {{seconds}} segundos, sem som. Fica neste celular.',
        ],
        replace: ['Replace your video', 'Reemplazar tu video', 'Substituir seu vídeo'],
        delete: ['Delete your video', 'Eliminar tu video', 'Excluir seu vídeo'],
        deleteTitle: ['Delete your video?', '¿Eliminar tu video?', 'Excluir seu vídeo?'],
        deleteMessage: [
            "It will be gone from every routine with this exercise. This can't be undone.",
            'Desaparecerá de todas las rutinas con este ejercicio. No se puede deshacer.',
            'Ele sairá de todas as rotinas com este exercício. Não é possível desfazer.',
        ],
    },
    camera: {
        unavailableTitle: [
            "The camera didn't start",
            'La cámara no se inició',
            'A câmera não abriu',
        ],
        unavailableMessage: [
            'Close any other app that is using it, then try again.',
            'Cierra cualquier otra app que la esté usando y vuelve a intentarlo.',
            'Feche outros apps que estejam usando a câmera e tente de novo.',
        ],
    },
    recorder: {
        permissionTitle: ['Camera access is off', 'Sin acceso a la cámara', 'Sem acesso à câmera'],
        permissionReason: [
            'Repique needs the camera to record your reference video. The video has no sound and is never uploaded. Allow the camera in your settings.',
            'Repique necesita la cámara para grabar tu video de referencia. No graba sonido ni sube el video. Permite el acceso en los ajustes.',
            'O Repique precisa da câmera para gravar seu vídeo de referência. Ele não grava som nem envia o vídeo. Permita o acesso nos ajustes.',
        ],
        start: ['Start recording', 'Empezar a grabar', 'Começar a gravar'],
        stop: ['Stop recording', 'Detener la grabación', 'Parar a gravação'],
        cancelCountdown: [
            'Cancel the countdown',
            'Cancelar la cuenta regresiva',
            'Cancelar a contagem',
        ],
        switchCamera: ['Switch camera', 'Cambiar de cámara', 'Trocar de câmera'],
        selfTimer: ['Self-timer: {{delay}}', 'Temporizador: {{delay}}', 'Temporizador: {{delay}}'],
        progress: ['Recording time', 'Tiempo de grabación', 'Tempo de gravação'],
        failed: [
            "Couldn't record. Check that the phone has free space.",
            'No se pudo grabar. Revisa que el teléfono tenga espacio libre.',
            'Não foi possível gravar. Confira se o celular tem espaço livre.',
        ],
        keep: ['Keep', 'Guardar', 'Salvar'],
        retake: ['Retake', 'Repetir', 'Refazer'],
        keepHint: [
            'It will show in every routine with this exercise.',
            'Aparecerá en todas las rutinas con este ejercicio.',
            'Ele vai aparecer em todas as rotinas com este exercício.',
        ],
        replaceHint: [
            'Keeping it replaces your current video.',
            'Al guardarlo, reemplaza tu video actual.',
            'Ao salvar, ele substitui seu vídeo atual.',
        ],
    },
    routine: {
        title: ['Videos', 'Videos', 'Vídeos'],
        open: ['Download videos', 'Descargar videos', 'Baixar vídeos'],
        openHint: [
            'For a gym without signal',
            'Para un gimnasio sin señal',
            'Para uma academia sem sinal',
        ],
        progress: [
            'Downloading: {{done}} of {{total}}',
            'Descargando: {{done}} de {{total}}',
            'Baixando: {{done}} de {{total}}',
        ],
        offline: [
            'Downloading needs a connection. It continues here when you are back online.',
            'La descarga necesita conexión. Continuará aquí cuando vuelvas a conectarte.',
            'O download precisa de conexão. Ele continua aqui quando você se conectar.',
        ],
        emptyTitle: ['Nothing to download', 'Nada que descargar', 'Nada para baixar'],
        emptyHint: [
            'This routine has no exercises from the catalogue.',
            'Esta rutina no tiene ejercicios del catálogo.',
            'Esta rotina não tem exercícios do catálogo.',
        ],
        complete: [
            "This routine's videos play without a connection.",
            'Los videos de esta rutina funcionan sin conexión.',
            'Os vídeos desta rotina funcionam sem conexão.',
        ],
        failed: [
            "Some videos didn't download. Check your connection and try again.",
            'Algunos videos no se descargaron. Revisa tu conexión y vuelve a intentarlo.',
            'Alguns vídeos não foram baixados. Confira sua conexão e tente de novo.',
        ],
        cached: ['On this phone', 'En este teléfono', 'Neste celular'],
        notCached: ['Not downloaded', 'Sin descargar', 'Não baixado'],
        noVideo: ['No video yet', 'Aún sin video', 'Ainda sem vídeo'],
    },
});
