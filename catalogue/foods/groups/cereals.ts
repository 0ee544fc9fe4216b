export const cereals = `
Breakfast cereal; cereal | Cereales de desayuno; cereal | Cereal matinal; cereal | fndds 57100100 | 379 7.74 77.71 4.01 | serving=30 cup=35 bowl~40 | 0.15 | 2 grains vegetarian gluten dairy nuts soy
Granola | Granola | Granola | fndds 57227000 | 420 9.82 67.35 13.01 | serving~50 heaped~12 bowl~60 cup=110 | 0.46 | 2 grains vegetarian gluten dairy nuts peanut soy sesame
Corn flakes; cornflakes | Hojuelas de maíz; copos de maíz; corn flakes | Flocos de milho; corn flakes | fndds 57134000 | 365 6.4 79.52 1.6 | serving=30 cup=30 bowl~40 | 0.13 | 2 grains vegan gluten
Frosted corn flakes; frosted flakes; frosties | Hojuelas de maíz azucaradas; zucaritas | Flocos de milho açucarados; sucrilhos | fndds 57348000 | 375 4.77 84.68 1.27 | serving=30 cup=40 bowl=40 | 0.17 | 1 grains vegan gluten
Toasted oat rings; cheerios | Aros de avena; cheerios | Anéis de aveia; cheerios | fndds 57123000 | 374 12.42 67.92 6.17 | serving=30 cup=30 bowl~40 | 0.13 | 1 grains vegan gluten
Honey nut oat rings; honey nut cheerios | Aros de avena con miel | Anéis de aveia com mel | fndds 57241000 | 385 8.62 75.99 5.37 | serving=30 cup=40 bowl=40 | 0.17 | 1 grains vegetarian gluten nuts
Chocolate cereal; cocoa puffs | Cereales de chocolate | Cereal de chocolate | fndds 57124200 | 388 5.39 81.02 4.98 | serving=30 cup=35 bowl~40 | 0.15 | 1 grains vegetarian gluten dairy soy
Chocolate rice cereal; coco pops | Arroz inflado con chocolate; choco krispis | Flocos de arroz com chocolate | fndds 57126000 | 380 5.35 81.85 4.24 | serving=30 cup=40 bowl=40 | 0.17 | 0 grains vegetarian gluten dairy soy
Crisp rice cereal; rice krispies | Arroz inflado | Flocos de arroz | fndds 57151000 | 358 6.96 79.81 1.21 | serving=30 cup=25 bowl~40 | 0.11 | 1 grains vegan gluten
Bran flakes | Hojuelas de salvado | Flocos de farelo de trigo | fndds 57207000 | 361 9.65 75.03 2.42 | serving=30 cup=50 bowl~40 | 0.21 | 1 grains vegan gluten
Raisin bran | Hojuelas de salvado con pasas | Flocos de farelo com passas | fndds 57329000 | 353 8.13 78.74 1.18 | serving=30 cup=60 bowl~40 | 0.25 | 0 grains vegan gluten
Shredded wheat | Almohadillas de trigo integral | Almofadas de trigo integral | fndds 57417000 | 358 11.88 73.85 1.68 | serving~47 piece~23.5 cup=45 bowl~40 | 0.19 | 1 grains vegan gluten
Wheat flakes | Copos de trigo | Flocos de trigo | fndds 57418000 | 359 10.06 76.27 1.47 | serving=30 cup=40 bowl=40 | 0.17 | 0 grains vegan gluten
Rice and wheat flakes; special k | Copos de arroz y trigo; special k | Flocos de arroz e trigo | fndds 57344000 | 356 19.04 68.01 1.58 | serving=30 cup=35 bowl~40 | 0.15 | 1 grains vegetarian gluten dairy
Fruit ring cereal; froot loops | Aros de cereal de frutas; froot loops | Anéis de cereal de frutas; froot loops | fndds 57221700 | 383 5.14 82.24 3.23 | serving=30 cup=30 bowl~40 | 0.13 | 0 grains vegetarian gluten
Cinnamon cereal; cinnamon toast crunch | Cereales de canela | Cereal de canela | fndds 57125000 | 414 5.88 75.23 9.92 | serving=30 cup=40 bowl=40 | 0.17 | 0 grains vegetarian gluten dairy soy
Oat cluster cereal | Cereal crujiente de avena | Cereal crocante de aveia | fndds 57237100 | 392 7.43 76.25 6.06 | serving=30 cup=45 bowl~40 | 0.19 | 0 grains vegetarian gluten dairy nuts
Multigrain cereal; whole grain cereal | Cereales integrales | Cereal integral | fndds 57301600 | 373 11.64 73.96 3.59 | serving=30 cup=50 bowl~40 | 0.21 | 1 grains vegetarian gluten dairy nuts soy
Muesli | Muesli; musli | Muesli; musli | sr28 43241 | 388 9.5 73.8 6.3 | serving~50 heaped~12 bowl~60 cup=122 | 0.52 | 2 grains vegetarian gluten dairy nuts peanut
Whole wheat cereal biscuits; weetabix | Galletas de cereal de trigo; weetabix | Cereal de trigo em tabletes; weetabix | sr28 42237 | 371 11.43 81.5 2.86 | serving~38 piece~19 cup=57 | 0.24 | 1 grains vegan gluten
`;
