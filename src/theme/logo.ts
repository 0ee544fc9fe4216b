/** A bell with a kettlebell's handle, in a 100 × 100 box. The app icon is drawn from it too. */
export const LOGO = {
    tiltDeg: -10,
    strokeWidth: 7,
    strokes: ['M37 40 C27 10 73 10 63 40'],
    fills: [
        'M50 31 C35 31 28 42 27 55 C26.4 63 24 67 19.5 71 C16.8 73.6 18.4 78 22.4 78 H77.6 C81.6 78 83.2 73.6 80.5 71 C76 67 73.6 63 73 55 C72 42 65 31 50 31 Z',
        'M40.5 82 H59.5 A9.5 9.5 0 0 1 40.5 82 Z',
    ],
    chimeWidth: 5,
    chimes: ['M19 32 Q11 42 11.5 55', 'M81 32 Q89 42 88.5 55'],
};
