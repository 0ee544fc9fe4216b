export const STRENGTH_MOVEMENTS = {
    chestPress: [
        'barbell-bench-press dumbbell-bench-press machine-chest-press',
        'dumbbell-floor-press push-up band-chest-press',
        'incline-push-up knee-push-up',
    ],
    inclinePress: [
        'incline-dumbbell-bench-press incline-barbell-bench-press incline-machine-chest-press',
        'decline-push-up archer-push-up wide-push-up',
        'knee-push-up',
    ],
    chestFly: ['cable-fly pec-deck dumbbell-fly', 'dumbbell-floor-fly band-chest-fly'],
    overheadPress: [
        'seated-dumbbell-shoulder-press barbell-overhead-press machine-shoulder-press',
        'standing-dumbbell-shoulder-press one-arm-kettlebell-press',
        'band-shoulder-press pike-push-up',
    ],
    lateralRaise: [
        'dumbbell-lateral-raise cable-lateral-raise machine-lateral-raise',
        'band-lateral-raise',
    ],
    rearDelt: [
        'face-pull machine-reverse-fly seated-dumbbell-reverse-fly',
        'dumbbell-reverse-fly band-pull-apart band-face-pull',
        'floor-y-t-w-raise',
    ],
    row: [
        'barbell-row one-arm-dumbbell-row iso-lateral-row',
        'bent-over-dumbbell-row one-arm-kettlebell-row suspension-row',
        'bent-over-band-row seated-band-row',
        'superman-pull',
    ],
    supportedRow: [
        'seated-cable-row chest-supported-dumbbell-row seated-machine-row',
        'bent-over-dumbbell-row one-arm-kettlebell-row inverted-row suspension-row',
        'seated-band-row barbell-row',
        'superman-pull',
    ],
    pulldown: [
        'lat-pulldown neutral-grip-lat-pulldown machine-lat-pulldown',
        'chin-up band-assisted-pull-up negative-pull-up',
        'band-lat-pulldown dumbbell-pullover',
        'reverse-snow-angel',
    ],
    pullUp: [
        'pull-up chin-up neutral-grip-pull-up',
        'machine-assisted-pull-up close-grip-lat-pulldown band-assisted-pull-up',
        'negative-pull-up band-lat-pulldown dumbbell-pullover',
        'reverse-snow-angel',
    ],
    shrug: ['dumbbell-shrug barbell-shrug'],
    curl: ['dumbbell-curl ez-bar-curl cable-curl machine-preacher-curl', 'barbell-curl band-curl'],
    hammerCurl: ['dumbbell-hammer-curl cable-rope-hammer-curl', 'band-hammer-curl'],
    pushdown: [
        'rope-triceps-pushdown cable-triceps-pushdown machine-triceps-extension',
        'dumbbell-skull-crusher band-triceps-pushdown dumbbell-triceps-kickback',
        'diamond-push-up floor-dip',
    ],
    overheadTriceps: [
        'overhead-cable-triceps-extension overhead-dumbbell-triceps-extension ez-bar-skull-crusher',
        'band-triceps-pushdown sphinx-push-up',
    ],
    squat: [
        'barbell-back-squat hack-squat leg-press',
        'goblet-squat kettlebell-goblet-squat dumbbell-front-squat',
        'pistol-squat',
        'band-squat bodyweight-squat prisoner-squat',
        'chair-squat',
    ],
    legPress: [
        'leg-press hack-squat barbell-front-squat',
        'dumbbell-squat dumbbell-sumo-squat kettlebell-goblet-squat',
        'skater-squat cossack-squat bodyweight-sumo-squat',
    ],
    splitSquat: [
        'dumbbell-bulgarian-split-squat dumbbell-split-squat dumbbell-step-up',
        'bulgarian-split-squat split-squat step-up',
    ],
    lunge: [
        'dumbbell-reverse-lunge dumbbell-walking-lunge barbell-reverse-lunge',
        'reverse-lunge walking-lunge',
    ],
    hinge: [
        'barbell-romanian-deadlift dumbbell-romanian-deadlift',
        'kettlebell-deadlift cable-pull-through',
        'single-leg-romanian-deadlift',
        'bodyweight-good-morning hamstring-bridge',
    ],
    hipThrust: [
        'barbell-hip-thrust machine-hip-thrust dumbbell-hip-thrust',
        'dumbbell-glute-bridge single-leg-glute-bridge',
        'glute-bridge',
    ],
    legCurl: ['seated-leg-curl lying-leg-curl', 'hamstring-walkout hamstring-bridge'],
    legExtension: ['leg-extension', 'single-leg-extension reverse-nordic-curl wall-sit'],
    hipAbduction: [
        'machine-hip-abduction cable-hip-abduction',
        'lateral-band-walk side-lying-hip-abduction clamshell',
    ],
    calfRaise: [
        'machine-standing-calf-raise seated-calf-raise dumbbell-standing-calf-raise',
        'single-leg-calf-raise standing-calf-raise',
    ],
    trunkFlexion: [
        'cable-crunch hanging-knee-raise machine-crunch',
        'reverse-crunch crunch lying-leg-raise',
        'lying-toe-tap',
    ],
    trunkStability: ['plank side-plank pallof-press dead-bug', 'bird-dog knee-plank'],
    competitionSquat: [
        'barbell-back-squat',
        'low-bar-squat',
        'hack-squat leg-press goblet-squat kettlebell-goblet-squat',
        'split-squat bodyweight-squat',
    ],
    competitionBench: [
        'barbell-bench-press',
        'dumbbell-bench-press machine-chest-press dumbbell-floor-press',
        'push-up',
        'knee-push-up',
    ],
    competitionDeadlift: [
        'barbell-deadlift',
        'barbell-sumo-deadlift',
        'dumbbell-deadlift kettlebell-deadlift',
        'machine-hip-thrust single-leg-romanian-deadlift single-leg-glute-bridge',
    ],
    squatVariation: [
        'barbell-pause-squat barbell-front-squat barbell-box-squat',
        'leg-press goblet-squat kettlebell-goblet-squat',
        'pulse-squat bodyweight-squat',
    ],
    benchVariation: [
        'close-grip-bench-press paused-bench-press',
        'dumbbell-bench-press dumbbell-floor-press',
        'close-grip-push-up hand-release-push-up',
    ],
    strictPress: [
        'barbell-overhead-press standing-dumbbell-shoulder-press one-arm-kettlebell-press',
        'handstand-push-up pike-push-up',
        'push-up dumbbell-floor-press',
    ],
    deadlift: [
        'barbell-deadlift barbell-sumo-deadlift',
        'kettlebell-deadlift dumbbell-deadlift',
        'single-leg-romanian-deadlift single-leg-glute-bridge',
    ],
    olympicLift: [
        'power-clean hang-power-clean power-snatch',
        'dumbbell-clean-and-press kettlebell-clean',
        'dumbbell-deadlift kettlebell-deadlift',
        'broad-jump vertical-jump',
    ],
};
