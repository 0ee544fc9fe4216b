export const supplements = `
Whey protein; whey; protein powder; whey protein powder; protein; ~whey isolate; ~casein | Proteína de suero; whey; proteína; proteína en polvo; proteína whey; whey protein; ~aislado de proteína; ~caseína | Whey protein; whey; proteína em pó; ~whey isolado; ~caseína; whey concentrado | fndds 95230000 | 352 78.13 6.25 1.56 | scoop~30 tbsp~8 | 0.88 | 3 pantry vegetarian dairy soy
Soy protein isolate; soy protein; ~vegan protein powder; ~pea protein | Proteína de soja aislada; proteína de soja; ~proteína vegana | Proteína isolada de soja; ~proteína vegana | sr28 16122 | 335 88.32 0 3.39 | scoop~30 tbsp~8 | 0.54 | 2 pantry vegan soy
Protein shake; protein drink; ~premier protein; ~core power | Batido de proteínas; licuado de proteína; batido proteico | Shake de proteína; bebida proteica; shake proteico; ~yopro | fndds 95120010 | 61 6.59 0.85 3.38 | bottle~346 glass~314 cup~252 | 1.05 | 2 pantry vegetarian dairy soy
Meal replacement shake | Batido sustituto de comida; batido sustitutivo | Shake substituto de refeição | fndds 95120000 | 105 3.8 16.88 2.53 | bottle~248 cup=248 | 1.05 | 0 pantry vegetarian dairy soy
Meal replacement powder | Sustituto de comida en polvo; sustitutivo de comida en polvo | Substituto de refeição em pó | fndds 95220000 | 353 19.9 66.2 1.4 | scoop~30 | - | 0 pantry vegetarian dairy soy
Gelatin powder | Gelatina sin sabor; grenetina | Gelatina incolor | sr28 19177 | 335 85.6 0 0.1 | tbsp=7 | 0.47 | 0 pantry meat
Spirulina | Espirulina | Espirulina | sr28 11667 | 290 57.47 23.9 7.72 | tsp~2.3 cup=112 tbsp=7 | 0.47 | 0 pantry vegan
Protein bar; ~quest bar | Barrita de proteínas; barra de proteína; barrita proteica | Barra de proteína; barrinha de proteína | fndds 53720610 | 412 30.34 38.4 15.17 | bar~55 | - | 2 snacks meat gluten dairy nuts peanut soy
Energy bar; clif bar | Barrita energética | Barra energética | fndds 53720200 | 346 14.71 65.44 5.88 | bar=68 | - | 1 snacks vegetarian gluten dairy nuts peanut soy
Granola bar; cereal bar; muesli bar | Barrita de cereales; barra de cereal; barra de granola | Barra de cereal; barrinha de cereal | fndds 53712100 | 471 10.1 64.4 19.8 | bar~25 | - | 2 snacks vegetarian gluten dairy nuts peanut soy
Fruit and nut bar; nut bar; kind bar | Barrita de frutos secos | Barra de castanhas; barra de nuts | fndds 53710810 | 502 13.89 43.74 32.28 | bar=40 | - | 1 snacks vegetarian gluten dairy nuts peanut soy
Chocolate granola bar | Barrita de cereales con chocolate | Barra de cereal com chocolate | fndds 53714200 | 480 7.52 64.96 20.42 | bar~28 cup=117 | 0.49 | 0 snacks vegetarian gluten dairy nuts peanut soy
Egg white powder | Albúmina de huevo; albúmina | Albumina | sr28 01173 | 382 81.1 7.8 0 | scoop=28 tbsp~7 | 0.47 | 0 pantry vegetarian egg
Fish oil; omega 3; fish oil capsule | Omega 3; aceite de pescado | Ômega 3; óleo de peixe | sr28 04594 | 902 0 0 100 | piece~1 tsp=4.5 | 0.92 | 1 pantry pescatarian fish
Creatine; creatine monohydrate | Creatina; creatina monohidratada; monohidrato de creatina | Creatina; creatina monohidratada | noncaloric creatine | 0 0 0 0 | scoop~5 tsp~5 tbsp~15 | - | 2 pantry vegan
Pre-workout powder; pre workout; preworkout | Preentreno en polvo; preentreno; pre entreno; pre workout | Pré-treino em pó; pré-treino | noncaloric pre-workout | 0 0 0 0 | scoop~10 | - | 1 pantry vegan
Vitamin or mineral supplement; multivitamin; vitamins; vitamin d; vitamin d3; vitamin c; magnesium; zinc | Suplemento de vitaminas o minerales; multivitamínico; vitaminas; vitamina d; vitamina d3; vitamina c; magnesio; zinc | Suplemento vitamínico ou mineral; multivitamínico; polivitamínico; vitamina d; vitamina d3; vitamina c; magnésio; zinco | noncaloric vitamins | 0 0 0 0 | piece~1 | - | 1 pantry meat
`;
