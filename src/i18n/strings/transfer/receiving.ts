import { defineStrings } from '../../defineStrings';

export const start = defineStrings({
    title: ['Import', 'Importar', 'Importar'],
    hint: [
        "A package, a backup or another app's history",
        'Un paquete, una copia o el historial de otra app',
        'Um pacote, um backup ou o histórico de outro app',
    ],
    heading: ['Bring it with you', 'Trae lo tuyo', 'Traga o que é seu'],
    about: [
        "Choose a shared package, a backup or another app's CSV file. You see what is inside before anything is saved.",
        'Elige un paquete compartido, una copia o el CSV de otra app. Verás lo que contiene antes de guardar nada.',
        'Escolha um pacote compartilhado, um backup ou o CSV de outro app. Você vê o conteúdo antes de salvar.',
    ],
    choose: ['Choose a file', 'Elegir un archivo', 'Escolher um arquivo'],
    opening: ['Opening the file…', 'Abriendo el archivo…', 'Abrindo o arquivo…'],
    working: ['Importing…', 'Importando…', 'Importando…'],
    where: ['Where to find the file', 'Dónde está el archivo', 'Onde achar o arquivo'],
    path: {
        strong: [
            'Profile › Settings › Export',
            'Perfil › Ajustes › Exportar',
            'Perfil › Configurações › Exportar',
        ],
        hevy: [
            'Settings › Export & Import Data',
            'Ajustes › Exportar e importar datos',
            'Configurações › Exportar e importar dados',
        ],
        fitNotes: [
            'Settings › Spreadsheet Export',
            'Settings › Spreadsheet Export',
            'Settings › Spreadsheet Export',
        ],
        myFitnessPal: [
            'Nutrition › Export, then unzip the file it emails',
            'Nutrición › Exportar, y descomprime el archivo del correo',
            'Nutrição › Exportar, e descompacte o arquivo do e-mail',
        ],
        other: [
            'Any CSV with a date and a weight',
            'Cualquier CSV con fecha y peso',
            'Qualquer CSV com data e peso',
        ],
    },
    past: ['Earlier imports', 'Importaciones anteriores', 'Importações anteriores'],
    protected: [
        'This file is protected',
        'Este archivo está protegido',
        'Este arquivo está protegido',
    ],
    protectedHint: [
        'Enter the password that was set when it was made.',
        'Escribe la contraseña con la que se creó.',
        'Digite a senha com que ele foi criado.',
    ],
    unlock: ['Open', 'Abrir', 'Abrir'],
    offer: ['Coming from another app?', '¿Vienes de otra app?', 'Vem de outro app?'],
    offerAction: ['Import my data', 'Importar mis datos', 'Importar meus dados'],
    offerHint: [
        'Bring your history from Strong, Hevy, FitNotes, MyFitnessPal or a Repique backup.',
        'Trae tu historial de Strong, Hevy, FitNotes, MyFitnessPal o una copia de Repique.',
        'Traga seu histórico do Strong, Hevy, FitNotes, MyFitnessPal ou de um backup do Repique.',
    ],
});

export const refusal = defineStrings({
    cancelled: [
        'Cancelled. Nothing was changed.',
        'Cancelado. No se cambió nada.',
        'Cancelado. Nada foi alterado.',
    ],
    wrongPassword: ['Incorrect password', 'Contraseña incorrecta', 'Senha incorreta'],
    damaged: [
        'This file is damaged or incomplete, so nothing was imported. Get a fresh copy and try again.',
        'El archivo está dañado o incompleto y no se importó nada. Consigue otra copia y vuelve a intentarlo.',
        'O arquivo está danificado ou incompleto e nada foi importado. Consiga outra cópia e tente de novo.',
    ],
    newerVersion: [
        'This file is from a newer version of Repique. Update the app to open it.',
        'El archivo es de una versión más reciente de Repique. Actualiza la app para abrirlo.',
        'O arquivo é de uma versão mais nova do Repique. Atualize o app para abri-lo.',
    ],
    locked: [
        "What came in a protected package can't be shared again.",
        'Lo que llegó en un paquete protegido no se puede volver a compartir.',
        'O que veio em um pacote protegido não pode ser compartilhado de novo.',
    ],
    packageTooLarge: [
        'That is more than one file can hold. Try with fewer routines, or without videos.',
        'Es más de lo que cabe en un archivo. Prueba con menos rutinas o sin videos.',
        'É mais do que cabe em um arquivo. Tente com menos rotinas ou sem vídeos.',
    ],
    tableTooLarge: [
        'This file is too large. The limit is 64 MB, 500,000 rows and 100,000 characters in a row.',
        'El archivo es demasiado grande. El límite es de 64 MB, 500 000 filas y 100 000 caracteres por fila.',
        'O arquivo é grande demais. O limite é de 64 MB, 500.000 linhas e 100.000 caracteres por linha.',
    ],
    unreadable: [
        "Couldn't read that file. Save it on the phone, then choose it here.",
        'No se pudo leer el archivo. Guárdalo en el teléfono y elígelo aquí.',
        'Não foi possível ler o arquivo. Salve-o no celular e escolha-o aqui.',
    ],
    empty: [
        'This file has no rows of data.',
        'El archivo no tiene filas de datos.',
        'O arquivo não tem linhas de dados.',
    ],
    zipped: [
        'This is a ZIP or Excel file. Unzip it or save it as CSV, then choose the CSV file.',
        'Es un archivo ZIP o de Excel. Descomprímelo o guárdalo como CSV y elige el CSV.',
        'É um arquivo ZIP ou do Excel. Descompacte ou salve como CSV e escolha o CSV.',
    ],
    notText: [
        'This file is neither from Repique nor text in the UTF-8 encoding. If it is a spreadsheet, save it as “CSV UTF-8”.',
        'El archivo no es de Repique ni es texto con codificación UTF-8. Si es una hoja de cálculo, guárdala como «CSV UTF-8».',
        'O arquivo não é do Repique nem é texto na codificação UTF-8. Se for uma planilha, salve como “CSV UTF-8”.',
    ],
    unknownLayout: [
        "Repique doesn't recognise this file's columns. It reads CSV files from Strong, Hevy, FitNotes and MyFitnessPal, and any table headed Date and Weight.",
        'Repique no reconoce las columnas de este archivo. Lee los CSV de Strong, Hevy, FitNotes y MyFitnessPal, y cualquier tabla con Fecha y Peso.',
        'O Repique não reconhece as colunas deste arquivo. Ele lê os CSV do Strong, Hevy, FitNotes e MyFitnessPal, e qualquer tabela com Data e Peso.',
    ],
    openQuote: [
        'A quotation mark in row {{row}} is never closed. Remove it and try again.',
        'En la fila {{row}} hay unas comillas sin cerrar. Quítalas y vuelve a intentarlo.',
        'Na linha {{row}} há aspas que não se fecham. Remova-as e tente de novo.',
    ],
});

export const adopt = defineStrings({
    locked: [
        'This package is protected. You can use and edit what is in it, but not share it again.',
        'Este paquete está protegido. Puedes usar y editar su contenido, pero no volver a compartirlo.',
        'Este pacote é protegido. Você pode usar e editar o conteúdo, mas não compartilhar de novo.',
    ],
    also: ['Also included', 'También incluye', 'Também inclui'],
    replacesPlan: [
        'Becomes the plan in use. Yours is kept.',
        'Pasa a ser el plan en uso. El tuyo se conserva.',
        'Passa a ser o plano em uso. O seu é mantido.',
    ],
    weekdays: ['Days you already train', 'Días en que ya entrenas', 'Dias em que você já treina'],
    keepDays: [
        'Keep my routines on these days',
        'Mantener mis rutinas esos días',
        'Manter minhas rotinas nesses dias',
    ],
    takeDays: [
        'Give these days to the new ones',
        'Dar esos días a las nuevas',
        'Passar esses dias para as novas',
    ],
    done: ['Imported', 'Importado', 'Importado'],
    doneKeepingVideos: [
        'Imported. Where you had your own video, it was kept.',
        'Importado. Donde ya tenías un video propio, se conservó.',
        'Importado. Onde você já tinha um vídeo seu, ele foi mantido.',
    ],
});

export const restore = defineStrings({
    title: ['Restore', 'Restaurar', 'Restaurar'],
    from: [
        'Backup of {{date}}, {{time}}',
        'Copia del {{date}}, {{time}}',
        'Backup de {{date}}, {{time}}',
    ],
    inside: ['In the backup', 'En la copia', 'No backup'],
    onPhone: [
        'On this phone: {{amount}}',
        'En este teléfono: {{amount}}',
        'Neste celular: {{amount}}',
    ],
    about: [
        'Everything in the backup goes back to how it was then, your profile and settings included.',
        'Todo lo que hay en la copia vuelve a como estaba entonces, incluidos tu perfil y tus ajustes.',
        'Tudo o que está no backup volta a ser como era, incluindo seu perfil e seus ajustes.',
    ],
    removeOthers: ['Delete everything else', 'Eliminar todo lo demás', 'Excluir todo o resto'],
    keepsOthers: [
        'Off: what you added since is kept',
        'Desactivado: se conserva lo que añadiste después',
        'Desativado: o que você adicionou depois é mantido',
    ],
    removesOthers: [
        'On: only the backup will remain',
        'Activado: solo quedará la copia',
        'Ativado: só o backup vai ficar',
    ],
    confirm: [
        'Delete what is not in the backup?',
        '¿Eliminar lo que no está en la copia?',
        'Excluir o que não está no backup?',
    ],
    confirmHint: [
        "It also goes from any phone that syncs with this one. This can't be undone.",
        'También se borra de los teléfonos sincronizados con este. No se puede deshacer.',
        'Também some dos celulares sincronizados com este. Não é possível desfazer.',
    ],
    replace: ['Delete and restore', 'Eliminar y restaurar', 'Excluir e restaurar'],
    working: ['Restoring…', 'Restaurando…', 'Restaurando…'],
    done: ['Backup restored', 'Copia restaurada', 'Backup restaurado'],
});
