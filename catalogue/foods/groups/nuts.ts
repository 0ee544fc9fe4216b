export const nuts = `
Almonds; raw almonds | Almendras; almendras crudas | Amêndoas | sr28 12061 | 579 21.15 21.55 49.93 | handful~28 piece=1.2 cup=143 | 0.6 | 3 snacks vegan nuts
Roasted almonds | Almendras tostadas | Amêndoas torradas | sr28 12063 | 598 20.96 21.01 52.54 | handful~28 piece~1.2 cup=138 | 0.58 | 1 snacks vegan nuts
Walnuts | Nueces; nuez de Castilla | Nozes | sr28 12155 | 654 15.23 13.71 65.21 | handful=28 piece~4 cup=117 | 0.49 | 2 snacks vegan nuts
Cashews; cashew nuts | Anacardos; nueces de la India; castañas de cajú; marañones | Castanha-de-caju; castanha | sr28 12085 | 574 15.31 32.69 46.35 | handful~28 piece~1.6 cup=137 tbsp=8.6 | 0.58 | 2 snacks vegan nuts
Brazil nuts | Nueces de Brasil | Castanha-do-pará; castanha-do-brasil | sr28 12078 | 659 14.32 11.74 67.1 | serving~15 piece=5 handful~28 cup=133 | 0.56 | 2 snacks vegan nuts
Peanuts | Maní; cacahuetes; cacahuates | Amendoim; amendoim torrado | sr28 16390 | 587 24.35 21.26 49.66 | handful~28 piece=1 cup=146 | 0.62 | 2 snacks vegan peanut
Salted peanuts | Maní salado; cacahuetes salados | Amendoim salgado | fndds 42111100 | 599 28.03 15.26 52.5 | handful=28 piece=1 cup=146 | 0.62 | 1 snacks vegan peanut
Honey roasted peanuts | Maní con miel; cacahuetes con miel | Amendoim com mel | fndds 42111500 | 574 20.7 30.02 45.25 | handful=28 cup=146 | 0.62 | 0 snacks vegetarian peanut
Pistachios | Pistachos; pistaches | Pistache | sr28 12152 | 572 21.05 28.28 45.82 | handful~28 piece=0.7 cup=123 | 0.52 | 2 snacks vegan nuts
Hazelnuts | Avellanas | Avelã | sr28 12120 | 628 14.95 16.7 60.75 | handful~28 piece=1.4 cup=115 | 0.49 | 1 snacks vegan nuts
Pecans | Nueces pecanas | Noz-pecã | sr28 12142 | 691 9.17 13.86 71.97 | handful~28 piece~1.5 cup=109 | 0.46 | 1 snacks vegan nuts
Macadamia nuts; macadamias | Nueces de macadamia; macadamias | Macadâmia | sr28 12131 | 718 7.91 13.82 75.77 | handful~28 piece~2.6 cup=134 | 0.57 | 1 snacks vegan nuts
Pine nuts | Piñones | Pinoli | sr28 12147 | 673 13.69 13.08 68.37 | tbsp~8.4 handful~28 cup=135 | 0.57 | 0 snacks vegan nuts
Mixed nuts; nuts | Frutos secos; nueces mixtas; mix de frutos secos | Mix de castanhas; oleaginosas; frutos secos | sr28 12135 | 607 19.5 22.42 53.5 | handful~28 piece~1.5 cup=131 | 0.55 | 2 snacks vegan nuts peanut
Trail mix | Mezcla de frutos secos y pasas | Mix de castanhas e frutas secas | fndds 42500000 | 454 10.9 51.06 26.83 | handful~35 cup=140 | 0.59 | 1 snacks vegetarian gluten dairy nuts peanut soy
Roasted chestnuts | Castañas asadas | Castanha portuguesa | sr28 12167 | 245 3.17 52.96 2.2 | serving~84 piece=8.4 handful~28 cup=143 | 0.6 | 0 snacks vegan nuts
Araucaria pine nuts | Piñones de araucaria | Pinhão | taco 595 | 174 3 43.9 0.7 | serving~70 piece~7 handful~28 | - | 0 snacks vegan nuts
Coconut | Coco | Coco | sr28 12104 | 354 3.33 15.23 33.49 | chunk=45 handful~28 cup=80 | 0.34 | 1 snacks vegan nuts
Shredded coconut; desiccated coconut | Coco rallado | Coco ralado | sr28 12108 | 660 6.88 23.65 64.53 | tbsp~6 handful~28 | 0.41 | 1 snacks vegan nuts
Pumpkin seeds; pepitas | Semillas de calabaza; pepitas; pipas de calabaza | Semente de abóbora | sr28 12014 | 559 30.23 10.71 49.05 | serving~15 tbsp~9 handful~28 cup=129 | 0.55 | 2 snacks vegan
Sunflower seeds | Semillas de girasol; pipas | Semente de girassol | sr28 12036 | 584 20.78 20 51.46 | serving~15 tbsp~9 handful~28 cup=140 | 0.59 | 2 snacks vegan
Chia seeds; chia | Semillas de chía; chía | Chia; semente de chia | sr28 12006 | 486 16.54 42.12 30.74 | tbsp~12 | 0.81 | 2 pantry vegan
Flaxseed; flax seeds; linseed; ground flaxseed | Linaza; semillas de lino | Linhaça; farinha de linhaça | sr28 12220 | 534 18.29 28.88 42.16 | tbsp~10 cup=168 | 0.71 | 2 pantry vegan
Hemp seeds; hemp hearts | Semillas de cáñamo | Semente de cânhamo | sr28 12012 | 553 31.56 8.67 48.75 | tbsp=10 | 0.68 | 1 pantry vegan
Sesame seeds | Sésamo; ajonjolí | Gergelim | sr28 12023 | 573 17.73 23.45 49.67 | tbsp=9 cup=144 | 0.61 | 1 pantry vegan sesame
Mixed seeds; seeds | Mezcla de semillas; semillas | Mix de sementes | fndds 43107000 | 580 21.96 21.73 49.61 | tbsp~9 cup=145 | 0.61 | 1 pantry vegan sesame
Peanut butter; pb | Crema de maní; crema de cacahuete; mantequilla de maní; crema de cacahuate; mantequilla de cacahuete; pasta de maní | Pasta de amendoim; manteiga de amendoim | fndds 42202000 | 598 22.21 22.31 51.36 | tbsp=16 serving=32 | 1.08 | 3 pantry vegan peanut
Peanut powder; powdered peanut butter | Maní en polvo; cacahuete en polvo | Amendoim em pó | sr28 16099 | 327 52.2 34.7 0.55 | tbsp~6 cup=60 | 0.25 | 0 pantry vegan peanut
Almond butter | Crema de almendras; mantequilla de almendras | Pasta de amêndoas | sr28 12195 | 614 20.96 18.82 55.5 | tbsp=16 cup=250 | 1.06 | 1 pantry vegan nuts
Cashew butter | Crema de anacardos | Pasta de castanha-de-caju | sr28 12088 | 587 17.56 27.57 49.41 | tbsp=16 | 1.08 | 0 pantry vegan nuts
Sunflower seed butter | Crema de semillas de girasol | Pasta de girassol | sr28 12040 | 617 17.28 23.32 55.2 | tbsp=16 | 1.08 | 0 pantry vegan
Tahini | Tahini; tahina | Tahine | sr28 12166 | 595 17 21.19 53.76 | tbsp=15 | 1.01 | 1 pantry vegan sesame
Canned coconut milk; coconut milk | Leche de coco | Leite de coco | sr28 12118 | 197 2.02 2.81 21.33 | serving~60 can~400 cup=226 tbsp=15 | 0.96 | 1 pantry vegan nuts
Ground almonds; almond flour | Almendra molida; harina de almendra | Farinha de amêndoas | sr28 12062 | 590 21.4 18.67 52.52 | serving~30 tbsp~7 cup~112 | 0.61 | 1 pantry vegan nuts
`;
