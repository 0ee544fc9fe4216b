export const sweets = `
Sugar; white sugar | Azúcar; azúcar blanco | Açúcar; açúcar refinado; açúcar cristal | sr28 19335 | 387 0 99.98 0 | tsp=4.2 cube~4 packet~6 tbsp~12.5 cup=200 | 0.85 | 3 pantry vegan
Brown sugar | Azúcar moreno; azúcar mascabado; azúcar morena | Açúcar mascavo | sr28 19334 | 380 0.12 98.09 0 | tsp=4.6 tbsp~13.8 cup=220 | 0.93 | 1 pantry vegan
Powdered sugar; icing sugar | Azúcar glas; azúcar impalpable | Açúcar de confeiteiro | sr28 19336 | 389 0 99.77 0 | tbsp=8 tsp=2.5 cup=120 | 0.51 | 0 pantry vegan
Honey | Miel; miel de abeja | Mel | fndds 91302010 | 304 0.3 82.4 0 | tbsp=20 splash=10 tsp~6.7 cup=320 | 1.35 | 3 pantry vegetarian
Maple syrup | Jarabe de arce; miel de maple; sirope de arce | Xarope de bordo; maple | sr28 19353 | 260 0.04 67.04 0.06 | tbsp=20 tsp~6.6 cup=315 | 1.33 | 1 pantry vegan
Pancake syrup; syrup | Jarabe para panqueques; sirope; jarabe | Calda para panqueca | fndds 91300100 | 265 0 69.6 0.1 | tbsp=20 tsp~6.7 cup=320 | 1.35 | 1 pantry vegan
Agave syrup; agave | Jarabe de agave; sirope de agave; miel de agave | Xarope de agave | sr28 19912 | 310 0.09 76.37 0.45 | tbsp~13.8 tsp=6.9 cup=220 | 0.93 | 0 pantry vegan
Cane syrup | Miel de caña | Melado | taco 508 | 297 0 76.6 0 | tbsp~20 | 1.35 | 0 pantry vegan
Chocolate syrup | Jarabe de chocolate; sirope de chocolate | Calda de chocolate | fndds 91301080 | 269 0 67.21 0 | tbsp=20 tsp~6.7 cup=320 | 1.35 | 0 pantry vegetarian dairy soy
Jam; jelly; strawberry jam | Mermelada; mermelada de fresa | Geleia; geleia de morango; compota | fndds 91402000 | 278 0.37 68.86 0.07 | tbsp=20 tsp~6.7 | 1.35 | 2 pantry vegan
Reduced-sugar jam | Mermelada light | Geleia light | fndds 91405500 | 151 0 37.6 0.1 | tbsp=20 tsp~6.7 | 1.35 | 0 pantry vegan
Marmalade | Mermelada de naranja | Geleia de laranja | fndds 91404000 | 246 0.3 66.3 0 | tbsp=20 tsp~6.7 | 1.35 | 0 pantry vegan
Chocolate hazelnut spread; nutella | Crema de cacao y avellanas; nutella; nocilla | Creme de avelã; nutella | fndds 91304090 | 539 5.41 62.36 29.73 | tbsp=20 tsp~6.7 | 1.35 | 2 pantry vegetarian dairy nuts soy
Dulce de leche | Dulce de leche; manjar; arequipe; cajeta | Doce de leite | sr28 01225 | 315 6.84 55.35 7.35 | tbsp=19 tsp~6.3 | 1.28 | 2 pantry vegetarian dairy
Cocoa powder; cocoa; cacao | Cacao en polvo; cacao; cacao puro | Cacau em pó; cacau | sr28 19165 | 228 19.6 57.9 13.7 | tbsp=5.4 tsp~1.8 cup=86 | 0.36 | 1 pantry vegan
Chocolate drink powder; nesquik | Cacao soluble; nesquik | Achocolatado em pó; nescau; toddy | taco 491 | 401 4.2 91.2 2.2 | serving~20 tbsp~10 | 0.68 | 1 pantry vegetarian gluten dairy soy
Sweetener | Edulcorante; sacarina | Adoçante | fndds 91200000 | 349 0.66 90.14 0 | packet~1 tsp~1 | 0.81 | 1 snacks vegan
Stevia | Estevia; stevia | Estévia | fndds 91108000 | 0 0 100 0 | packet=1 | 0.61 | 0 snacks vegan
Unrefined cane sugar; jaggery | Panela; piloncillo; chancaca | Rapadura | taco 510 | 352 1 90.8 0.1 | chunk~25 | - | 0 snacks vegan
Guava paste | Dulce de guayaba; ate de guayaba | Goiabada | taco 198 | 269 0.6 74.1 0 | slice~40 | - | 1 snacks vegan
Quince paste | Dulce de membrillo; membrillo | Marmelada | taco 506 | 257 0.4 70.8 0.1 | slice~30 | - | 1 snacks vegan
Sweet potato paste | Dulce de batata | Doce de batata-doce | fndds 91407120 | 305 0.49 75.14 0.34 | slice~40 tbsp=20 | 1.35 | 0 snacks vegan
Milk chocolate; chocolate; chocolate bar | Chocolate con leche; chocolate; chocolatina | Chocolate ao leite; chocolate | taco 495 | 540 7.2 59.6 30.3 | serving~25 square~6 bar~45 chunk~12 | - | 3 snacks vegetarian dairy nuts soy
Dark chocolate; 70% dark chocolate; 85% dark chocolate; 70% chocolate; 85% chocolate | Chocolate negro; chocolate amargo; chocolate 70%; chocolate 85%; chocolate negro 85%; chocolate negro 70% | Chocolate amargo; chocolate 70%; chocolate 85%; chocolate amargo 70% | sr28 19904 | 598 7.79 45.9 42.63 | serving~20 square~10 bar~100 | - | 2 snacks vegetarian dairy nuts soy
Semisweet chocolate | Chocolate semiamargo | Chocolate meio amargo | sr28 19902 | 546 4.88 61.17 31.28 | serving~25 square~6 bar~90 | - | 1 snacks vegetarian dairy nuts soy
White chocolate | Chocolate blanco | Chocolate branco | fndds 91705400 | 539 5.87 59.24 32.09 | serving~25 square~6 bar=45 cup=160 | 0.68 | 1 snacks vegetarian dairy nuts soy
Chocolate with nuts | Chocolate con almendras | Chocolate com castanhas | fndds 91705015 | 545 10.99 51.77 33.66 | serving~25 square~6 bar=45 cup=160 | 0.68 | 1 snacks vegetarian dairy nuts peanut soy
Sugar-free chocolate | Chocolate sin azúcar | Chocolate diet; chocolate sem açúcar | fndds 91706010 | 590 12.39 37.68 43.27 | serving~25 square~6 cup=160 | 0.68 | 0 snacks vegetarian dairy nuts soy
Chocolate chips | Chispas de chocolate; pepitas de chocolate | Gotas de chocolate | fndds 91705200 | 480 4.2 63.9 30 | tbsp~14.1 cup=225 | 0.95 | 1 snacks vegetarian dairy soy
Filled chocolate; bonbon; chocolate truffle | Bombón | Bombom; trufa; ~sonho de valsa | fndds 91705480 | 366 2.2 80.4 9.3 | piece=15 cup=160 | 0.68 | 1 snacks vegetarian gluten dairy nuts peanut soy
Snickers; snickers bar | Snickers | Snickers | sr28 19155 | 491 7.53 61.51 23.85 | bar~52 | - | 1 snacks vegetarian dairy egg nuts peanut soy
Kit Kat; kitkat | Kit Kat; kitkat | Kit Kat; kitkat | sr28 19109 | 518 6.51 64.59 25.99 | bar=42 | - | 1 snacks vegetarian gluten dairy nuts peanut soy
Twix | Twix | Twix | sr28 19160 | 502 4.91 64.8 24.85 | bar~50 | - | 0 snacks vegetarian gluten dairy nuts peanut soy
Candy-coated chocolates; m&ms | Grageas de chocolate; m&ms; lacasitos | Confeitos de chocolate; m&ms | fndds 91746100 | 492 4.33 71.19 21.13 | packet~48 handful~30 cup=160 | 0.68 | 1 snacks vegetarian dairy peanut soy
Peanut butter cup; reeses | Bombón de crema de maní; bombón de crema de cacahuete | Bombom de pasta de amendoim | fndds 91705530 | 487 7.82 64.13 24.72 | piece~21 cup=160 | 0.68 | 0 snacks vegetarian dairy peanut soy
Chocolate almonds | Almendras cubiertas de chocolate | Amêndoas cobertas de chocolate | fndds 91701010 | 560 12.97 44.04 38.81 | handful~30 cup=160 | 0.68 | 0 snacks vegetarian dairy nuts soy
Fudge | Fudge | Fudge | fndds 91705440 | 396 1.72 79.42 7.93 | piece~20 cup=160 | 0.68 | 0 snacks vegetarian dairy nuts soy
Gummy candy; gummy bears; gummies | Gomitas; gominolas; chuches | Bala de goma; jujuba; gomas | fndds 91745010 | 396 0 98.9 0 | handful~30 piece~3 cup=160 | 0.68 | 1 snacks meat gluten
Hard candy; candy; sweets | Caramelo | Bala; rebuçado | fndds 91745025 | 394 0 98 0.2 | piece~6 cup=160 | 0.68 | 1 snacks vegan
Lollipop | Paleta de caramelo; piruleta; chupetín | Pirulito | fndds 91745030 | 394 0 98 0.2 | piece~12 | - | 0 snacks vegan
Marshmallow | Malvavisco; nube | Marshmallow | fndds 91723000 | 318 1.8 81.3 0.2 | piece~7 cup=40 | 0.17 | 0 snacks meat
Toffee; caramel | Caramelo de leche; tofe | Bala de caramelo | fndds 91723030 | 384 3.1 82.36 5.7 | piece~10 cup=160 | 0.68 | 0 snacks vegetarian dairy soy
Liquorice; licorice | Regaliz | Alcaçuz | fndds 91721000 | 396 0 98.9 0 | piece=10 cup=160 | 0.68 | 0 snacks meat gluten
Sugar-free gum; gum; chewing gum | Chicle sin azúcar; chicle | Chiclete sem açúcar; chiclete | fndds 91802000 | 268 0 94.8 0.4 | piece~2 | - | 0 snacks vegetarian soy
Paçoca peanut candy | Dulce de maní; dulce de cacahuete; ~mazapán de cacahuate | Paçoca; paçoquinha | taco 579 | 487 16 52.4 26.1 | piece~20 | - | 2 snacks vegan peanut
Peanut brittle | Palanqueta | Pé de moleque | taco 580 | 503 13.2 54.7 28 | piece~20 | - | 1 snacks vegetarian dairy peanut
Nut nougat; nougat | Nougat con frutos secos; ~turrón | Torrone | fndds 91728000 | 444 8.38 72.64 13.34 | chunk~25 cup=160 | 0.68 | 0 snacks vegetarian dairy egg nuts peanut
Marzipan | Mazapán | Marzipã | sr28 12071 | 458 9 47.81 27.74 | piece~25 cup=227 | 0.96 | 0 snacks vegetarian egg nuts
Coconut candy | Cocada | Cocada | taco 499 | 449 1.1 81.4 13.6 | piece~40 | - | 1 snacks vegetarian dairy nuts
Quindim | Quindim | Quindim | taco 509 | 411 4.7 46.3 24.4 | piece~45 | - | 1 snacks vegetarian dairy egg nuts
Maria-mole | Maria-mole | Maria-mole | taco 504 | 301 3.8 73.6 0.2 | piece~30 | - | 0 snacks meat egg nuts
Banana candy | Dulce de banana | Bananada; doce de banana; bananinha | taco 176 | 280 2.2 75.7 0.1 | piece~25 | - | 0 snacks vegan
Pumpkin preserve | Dulce de calabaza | Doce de abóbora | taco 500 | 199 0.9 54.6 0.2 | heaped~40 | - | 0 snacks vegan nuts
`;
