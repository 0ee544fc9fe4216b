import type { Translated } from '@src/core/language';

export const CHEST_TO_FLOOR: Translated = [
    'Bend your elbows until your chest almost touches the floor.',
    'Flexiona los codos hasta que el pecho casi toque el suelo.',
    'Flexione os cotovelos até o peito quase tocar o chão.',
];

export const PRESS_TO_STRAIGHT: Translated = [
    'Press back up until your arms are straight.',
    'Empuja hasta volver a estirar los brazos.',
    'Empurre até estender os braços de novo.',
];

export const ELBOWS_BRUSH_RIBS: Translated = [
    'Let your elbows brush your ribs.',
    'Lleva los codos pegados a las costillas.',
    'Mantenha os cotovelos rentes às costelas.',
];

export const CHEST_BETWEEN_HANDS: Translated = [
    'Lower your chest between your hands until you feel it stretch.',
    'Baja el pecho entre las manos hasta notar que se estira.',
    'Desça o peito entre as mãos até senti-lo alongar.',
];

export const ELBOWS_AT_45: Translated = [
    'Keep your elbows about 45 degrees from your body.',
    'Lleva los codos a unos 45 grados del cuerpo.',
    'Mantenha os cotovelos a cerca de 45 graus do corpo.',
];

export const RINGS_CLOSE: Translated = [
    'Keep the rings close to your body.',
    'Mantén las anillas cerca del cuerpo.',
    'Mantenha as argolas perto do corpo.',
];

export const DIPPING_TOO_DEEP: Translated = [
    'Sinking so low that the shoulders roll forward.',
    'Bajar tanto que los hombros se vayan hacia delante.',
    'Descer tanto que os ombros rodem para a frente.',
];

export const FACE_TO_FLOOR: Translated = [
    'Bend your elbows until your face is just above the floor.',
    'Flexiona los codos hasta que la cara quede cerca del suelo.',
    'Flexione os cotovelos até o rosto chegar perto do chão.',
];

export const INVERTED_V: Translated = [
    'From a high plank, lift your hips into an upside-down V.',
    'Desde la plancha alta, eleva la cadera hasta formar una V invertida.',
    'Da prancha alta, eleve o quadril até formar um V invertido.',
];

export const LEAN_ON_STRAPS: Translated = [
    'Face away from the anchor and lean on the handles with your arms and body straight.',
    'De espaldas al anclaje, inclínate sobre los agarres con los brazos y el cuerpo rectos.',
    'De costas para a ancoragem, incline-se sobre as manoplas com os braços e o corpo retos.',
];
