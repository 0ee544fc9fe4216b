import type { Entry } from './phrasebook';

export const NUMBERS: Entry<number>[] = [
    [1 / 4, 'quarter,quarters', 'cuarto,cuartos', 'quarto,quartos'],
    [1 / 3, 'third,thirds', 'tercio,tercios', 'terco,tercos'],
    [1 / 2, 'half', 'medio,media,mitad', 'meio,meia,metade'],
    [1, 'one,a,an', 'un,uno,una', 'um,uma'],
    [2, 'two,couple,a couple', 'dos,un par', 'dois,duas,um par'],
    [3, 'three', 'tres', 'tres'],
    [4, 'four', 'cuatro', 'quatro'],
    [5, 'five', 'cinco', 'cinco'],
    [6, 'six', 'seis', 'seis'],
    [7, 'seven', 'siete', 'sete'],
    [8, 'eight', 'ocho', 'oito'],
    [9, 'nine', 'nueve', 'nove'],
    [10, 'ten', 'diez', 'dez'],
    [11, 'eleven', 'once', 'onze'],
    [12, 'twelve', 'doce', 'doze'],
    [15, 'fifteen', 'quince', 'quinze'],
    [20, 'twenty', 'veinte', 'vinte'],
    [25, '', 'veinticinco', ''],
    [30, 'thirty', 'treinta', 'trinta'],
    [40, 'forty', 'cuarenta', 'quarenta'],
    [50, 'fifty', 'cincuenta', 'cinquenta'],
    [60, 'sixty', 'sesenta', 'sessenta'],
    [70, 'seventy', 'setenta', 'setenta'],
    [80, 'eighty', 'ochenta', 'oitenta'],
    [90, 'ninety', 'noventa', 'noventa'],
    [100, '', 'cien,ciento', 'cem,cento'],
    [200, '', 'doscientos', 'duzentos,duzentas'],
    [300, '', 'trescientos', 'trezentos,trezentas'],
    [400, '', 'cuatrocientos', 'quatrocentos,quatrocentas'],
    [500, '', 'quinientos', 'quinhentos,quinhentas'],
];

export const MULTIPLES: Entry<number>[] = [
    [12, 'dozen', 'docena,docenas', 'duzia,duzias'],
    [100, 'hundred', '', ''],
];
