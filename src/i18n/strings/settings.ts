import { defineStrings } from '../defineStrings';

export const settings = defineStrings({
    general: ['General', 'General', 'Geral'],
    language: ['Language', 'Idioma', 'Idioma'],
    units: ['Units', 'Unidades', 'Unidades'],
    unit: {
        kg: ['Kilograms (kg)', 'Kilos (kg)', 'Quilos (kg)'],
        lb: ['Pounds (lb)', 'Libras (lb)', 'Libras (lb)'],
    },
    profile: {
        title: ['Your body', 'Tu cuerpo', 'Seu corpo'],
        hint: [
            'Sex, age, height and weight',
            'Sexo, edad, estatura y peso',
            'Sexo, idade, altura e peso',
        ],
        sex: ['Sex', 'Sexo', 'Sexo'],
        female: ['Female', 'Mujer', 'Feminino'],
        male: ['Male', 'Hombre', 'Masculino'],
        birthYear: ['Birth year', 'Año de nacimiento', 'Ano de nascimento'],
        height: ['Height ({{unit}})', 'Estatura ({{unit}})', 'Altura ({{unit}})'],
        weight: ['Weight', 'Peso', 'Peso'],
    },
    appearance: ['Appearance', 'Apariencia', 'Aparência'],
    theme: ['Theme', 'Tema', 'Tema'],
    themeMode: {
        system: ['System', 'Sistema', 'Sistema'],
        light: ['Light', 'Claro', 'Claro'],
        dark: ['Dark', 'Oscuro', 'Escuro'],
    },
    accentColor: ['Accent colour', 'Color de realce', 'Cor de destaque'],
    accent: {
        bronze: ['Bronze', 'Bronce', 'Bronze'],
        coral: ['Coral', 'Coral', 'Coral'],
        lime: ['Lime', 'Lima', 'Limão'],
        lagoon: ['Lagoon', 'Laguna', 'Lagoa'],
        lilac: ['Lilac', 'Lila', 'Lilás'],
    },
    workout: ['During a workout', 'Al entrenar', 'Durante o treino'],
    hasVoice: ['Voice', 'Voz', 'Voz'],
    hasVoiceHint: ['Says what to do next', 'Te dice qué sigue', 'Diz o que vem a seguir'],
    hasBeeps: ['Beeps', 'Pitidos', 'Bipes'],
    hasBeepsHint: [
        'Counts down 3,\u00a02,\u00a01',
        'Cuenta regresiva 3,\u00a02,\u00a01',
        'Contagem regressiva 3,\u00a02,\u00a01',
    ],
    hasVibration: ['Vibration', 'Vibración', 'Vibração'],
    hasVibrationHint: [
        'Marks each change of phase',
        'Marca cada cambio de fase',
        'Marca cada mudança de fase',
    ],
    runsInBackground: [
        'Guide with the screen off',
        'Guiar con la pantalla apagada',
        'Guiar com a tela apagada',
    ],
    runsInBackgroundHint: [
        'Otherwise you only get notifications',
        'Si no, solo recibirás notificaciones',
        'Sem isso, você só recebe notificações',
    ],
    getReadyS: ['Time to get ready', 'Tiempo para prepararte', 'Tempo para se preparar'],
    sideSwitchS: [
        'Time to switch sides',
        'Tiempo para cambiar de lado',
        'Tempo para trocar de lado',
    ],
    off: ['Off', 'No', 'Não'],
    notificationsDenied: [
        "Notifications are off. The timer still works, but it can't alert you if the phone puts Repique to sleep.",
        'Las notificaciones están desactivadas. El timer funciona, pero no podrá avisarte si el teléfono suspende Repique.',
        'As notificações estão desativadas. O timer funciona, mas não poderá avisar se o celular suspender o Repique.',
    ],
    exactAlarms: ['Alerts on time', 'Avisos puntuales', 'Avisos na hora certa'],
    exactAlarmsHint: [
        "Allow alarms so that Android doesn't delay them",
        'Permite las alarmas para que Android no los retrase',
        'Permita os alarmes para o Android não atrasá-los',
    ],
    about: {
        title: ['About Repique', 'Acerca de Repique', 'Sobre o Repique'],
        version: ['Version {{version}}', 'Versión {{version}}', 'Versão {{version}}'],
        privacy: ['Privacy', 'Privacidad', 'Privacidade'],
        privacyText: [
            'Your records live on this phone. They reach our server only if you sign in and sync. Meal photos are not kept, and Repique never uploads your own videos, though a phone backup may hold them.',
            'Tus registros se quedan en este teléfono. Solo llegan a nuestro servidor si inicias sesión y sincronizas. Las fotos de comida no se guardan y Repique nunca sube tus videos, aunque una copia de seguridad del teléfono puede incluirlos.',
            'Seus registros ficam neste celular. Eles só chegam ao nosso servidor se você entrar e sincronizar. As fotos de refeições não são guardadas e o Repique nunca envia seus vídeos, mas um backup do celular pode incluí-los.',
        ],
        credits: ['Sources', 'Fuentes', 'Fontes'],
        usda: [
            'Food figures. Public domain.',
            'Datos de alimentos. Dominio público.',
            'Dados de alimentos. Domínio público.',
        ],
        taco: [
            'Brazilian food figures. 4th edition, 2011.',
            'Datos de alimentos brasileños. 4.ª edición, 2011.',
            'Dados de alimentos brasileiros. 4ª edição, 2011.',
        ],
        openFoodFacts: [
            'Barcode products. Open Database License.',
            'Productos con código de barras. Licencia Open Database.',
            'Produtos com código de barras. Licença Open Database.',
        ],
        modelWritten: [
            'Exercise instructions, demonstrations, food names and translations were written by an AI model and have not been reviewed by a coach or dietitian.',
            'Un modelo de IA creó las instrucciones, las demostraciones, los nombres de alimentos y las traducciones. Ningún entrenador ni nutricionista los ha revisado.',
            'Um modelo de IA criou as instruções, as demonstrações, os nomes de alimentos e as traduções. Nenhum treinador ou nutricionista os revisou.',
        ],
    },
});
