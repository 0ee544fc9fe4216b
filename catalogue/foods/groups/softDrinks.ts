export const softDrinks = `
Water; still water; mineral water | Agua; agua natural | Água; água mineral | fndds 94000100 | 0 0 0 0 | glass~250 bottle~500 cup=240 | 1 | 3 drinks vegan
Sparkling water; soda water; seltzer; la croix; topo chico | Agua con gas; agua mineral; soda | Água com gás | fndds 92410210 | 0 0 0 0 | glass~250 cup~236.6 | 1 | 1 drinks vegan
Orange juice; oj; freshly squeezed orange juice | Jugo de naranja; zumo de naranja; zumo de naranja natural; jugo de naranja natural | Suco de laranja; sumo de laranja; suco de laranja natural | fndds 61210010 | 47 0.81 10.01 0.36 | glass~262 cup~248 | 1.05 | 3 drinks vegan
Apple juice | Jugo de manzana; zumo de manzana | Suco de maçã | fndds 64104010 | 48 0.09 11.34 0.25 | glass~262 cup~248 | 1.05 | 2 drinks vegan
Fruit juice; juice | Jugo de frutas; jugo; zumo | Suco de frutas; suco; sumo; suco natural | fndds 64100100 | 51 0.29 12.1 0.26 | glass~262 cup~248 | 1.05 | 2 drinks vegan
Grape juice | Jugo de uva; zumo de uva; mosto | Suco de uva; suco de uva integral | fndds 64116020 | 66 0.18 15.73 0.28 | glass~262 cup~248 | 1.05 | 1 drinks vegan
Pineapple juice | Jugo de piña; zumo de piña | Suco de abacaxi | fndds 64124020 | 53 0.36 12.87 0.12 | glass~262 cup~248 | 1.05 | 1 drinks vegan
Grapefruit juice | Jugo de pomelo; jugo de toronja | Suco de toranja | fndds 61201010 | 39 0.5 9.2 0.1 | glass~262 cup~248 | 1.05 | 0 drinks vegan
Tangerine juice | Jugo de mandarina | Suco de tangerina | fndds 61213220 | 43 0.5 10.1 0.2 | glass~262 cup~248 | 1.05 | 0 drinks vegan
Passion fruit juice | Jugo de maracuyá | Suco de maracujá | fndds 64121000 | 51 0.39 13.6 0.05 | glass~262 cup~248 | 1.05 | 1 drinks vegan
Watermelon juice | Jugo de sandía | Suco de melancia | fndds 64133100 | 30 0.61 7.55 0.15 | glass~250 cup~236.6 | 1 | 1 drinks vegan
Strawberry juice | Jugo de fresa | Suco de morango | fndds 64132500 | 23 0.42 5.17 0.14 | glass~250 cup~236.6 | 1 | 0 drinks vegan
Papaya juice | Jugo de papaya | Suco de mamão | fndds 64120010 | 57 0.17 14.51 0.15 | glass~262 cup~248 | 1.05 | 0 drinks vegan
Acerola juice | Jugo de acerola | Suco de acerola | sr28 09002 | 23 0.4 4.8 0.3 | glass~255 cup=242 | 1.02 | 0 drinks vegan
Cranberry juice | Jugo de arándanos rojos; jugo de arándanos | Suco de cranberry | fndds 64100200 | 46 0.12 11.16 0.18 | glass~262 cup~248 | 1.05 | 1 drinks vegan
Pomegranate juice | Jugo de granada | Suco de romã | fndds 64126000 | 54 0.15 13.13 0.29 | glass~262 cup~248 | 1.05 | 0 drinks vegan
Prune juice | Jugo de ciruela | Suco de ameixa | fndds 64132010 | 71 0.61 17.45 0.03 | glass~262 cup~248 | 1.05 | 0 drinks vegan
Mango nectar; mango juice | Néctar de mango; jugo de mango | Néctar de manga; suco de manga | fndds 64204010 | 51 0.11 13.12 0.06 | glass~262 cup~248 | 1.05 | 1 drinks vegan
Peach nectar | Néctar de durazno; zumo de melocotón | Néctar de pêssego; suco de pêssego | fndds 64205010 | 49 0.1 11.61 0.57 | glass~262 cup~248 | 1.05 | 1 drinks vegan
Guava nectar | Néctar de guayaba; jugo de guayaba | Néctar de goiaba; suco de goiaba | fndds 64203020 | 48 0.3 13.3 0.07 | glass~262 cup~248 | 1.05 | 1 drinks vegan
Tomato juice | Jugo de tomate; zumo de tomate | Suco de tomate | fndds 74301100 | 23 0.86 4.32 0.29 | glass~262 cup~248 | 1.05 | 0 drinks vegan
Carrot juice | Jugo de zanahoria | Suco de cenoura | fndds 73105010 | 40 0.95 9.28 0.15 | glass~250 cup~236.6 | 1 | 0 drinks vegan
Beet juice | Jugo de remolacha | Suco de beterraba | fndds 73105000 | 25 0.72 5.91 0.06 | glass~262 cup~248 | 1.05 | 0 drinks vegan
Green smoothie; green juice | Jugo verde; batido verde | Suco verde; suco detox | fndds 78101125 | 63 1.09 13.78 0.37 | glass~228 cup=216 | 0.91 | 1 drinks vegan
Fruit smoothie; smoothie; berry smoothie; strawberry smoothie | Smoothie de frutas; smoothie | Smoothie de frutas; smoothie | fndds 11553110 | 66 2.32 11.98 1.1 | glass~274 cup=216 | 0.91 | 2 drinks vegetarian dairy
Milk and fruit shake; banana smoothie | Licuado de frutas con leche; licuado; batido; batido de frutas; licuado de plátano; batido de plátano; licuado de banana; licuado de fresa | Vitamina de frutas; vitamina; vitamina de banana; vitamina de mamão; vitamina de morango; ~vitamina de abacate | fndds 11551050 | 75 2.33 13.15 1.45 | glass~274 cup=216 | 0.91 | 2 drinks vegetarian dairy
Dairy-free fruit smoothie | Batido de frutas sin leche | Smoothie sem leite | fndds 64134015 | 54 0.61 12.67 0.35 | glass~274 cup=216 | 0.91 | 1 drinks vegan
Protein smoothie | Batido de frutas con proteína | Vitamina proteica | fndds 11553120 | 79 7.35 10.04 1.24 | glass~320 cup=216 | 0.91 | 1 drinks vegetarian dairy soy
Coconut water | Agua de coco | Água de coco | fndds 42403010 | 18 0.22 4.24 0 | glass~250 cup~236.6 | 1 | 2 drinks vegan nuts
Sugarcane juice | Jugo de caña; guarapo | Caldo de cana; garapa | taco 473 | 65 0 18.2 0 | glass~300 cup~250 | 1.06 | 1 drinks vegan
Lemonade | Limonada; agua de limón | Limonada; suco de limão | fndds 92510955 | 46 0 12.08 0 | glass~262 cup~248 | 1.05 | 1 drinks vegan
Fruit drink; fruit punch; juice box | Bebida de frutas; agua fresca; agua de sabor; ~agua de jamaica | Refresco de frutas; suco de caixinha | fndds 92510610 | 10 0 2.5 0 | glass~262 cup~248 | 1.05 | 1 drinks vegan
Powdered fruit drink | Jugo en polvo preparado; tang | Suco em pó preparado; tang | fndds 92541010 | 25 0 6.55 0.07 | glass~262 cup~248 | 1.05 | 0 drinks vegan
Tamarind drink | Agua de tamarindo | Refresco de tamarindo | fndds 92510650 | 109 0.64 27.67 0.18 | glass~262 cup~248 | 1.05 | 0 drinks vegan
Rice horchata; horchata | Agua de horchata; horchata de arroz | Horchata de arroz | fndds 92610030 | 91 1.42 19.65 0.63 | glass~262 cup=248 | 1.05 | 1 drinks vegetarian dairy nuts
Cola; coke; coca cola; pepsi | Refresco de cola; coca cola; coca; cocacola; pepsi | Refrigerante de cola; coca cola; coca; pepsi | fndds 92410310 | 42 0 10.36 0.25 | can~367 bottle~524 glass~262 cup~248 | 1.05 | 3 drinks vegan
Diet cola; diet coke; coke zero; pepsi max; diet pepsi | Refresco de cola sin azúcar; coca cola zero; coca zero; coca light; coca cola light; coca cola sin azúcar; coca sin azúcar | Refrigerante de cola zero; coca zero; coca cola zero; coca diet; coca sem açúcar | fndds 92410320 | 2 0.11 0.29 0.03 | can~350 bottle~500 glass~250 cup~236.6 | 1 | 2 drinks vegan
Soft drink; soda; pop | Refresco; gaseosa | Refrigerante; refri | fndds 92400000 | 42 0 10.36 0.25 | can~367 bottle~524 glass~262 cup~248 | 1.05 | 2 drinks vegan
Diet soft drink; diet soda; sprite zero | Refresco sin azúcar; refresco light; gaseosa light; refresco zero | Refrigerante zero; refri zero; guaraná zero; refrigerante diet | fndds 92400100 | 2 0.11 0.29 0.03 | can~350 bottle~500 glass~250 cup~236.6 | 1 | 1 drinks vegan
Lemon-lime soda; sprite; 7 up | Refresco de lima-limón; sprite; 7 up | Refrigerante de limão; sprite | fndds 92410510 | 40 0.05 10.14 0.02 | can~367 bottle~524 glass~262 cup~248 | 1.05 | 1 drinks vegan
Orange soda; fanta | Refresco de naranja; fanta | Refrigerante de laranja; fanta | taco 482 | 46 0 11.8 0 | can~367 glass~262 cup~248 | 1.05 | 1 drinks vegan
Guaraná soda | Refresco de guaraná | Refrigerante de guaraná; guaraná | taco 481 | 39 0 10 0 | can~367 glass~262 cup~248 | 1.05 | 2 drinks vegan
Ginger ale | Ginger ale | Ginger ale | fndds 92410610 | 34 0 8.76 0 | can~367 glass~262 cup~248 | 1.05 | 0 drinks vegan
Root beer | Root beer; cerveza de raíz | Root beer | fndds 92410710 | 41 0 10.6 0 | can~367 glass~262 cup~248 | 1.05 | 0 drinks vegan
Pepper soda; dr pepper | Refresco Dr Pepper | Refrigerante Dr Pepper | fndds 92410360 | 42 0 10.36 0.25 | can~367 glass~262 cup~248 | 1.05 | 0 drinks vegan
Tonic water; tonic | Agua tónica; tónica | Água tônica | fndds 92410110 | 34 0 8.8 0 | glass~250 cup~236.6 | 1 | 1 drinks vegan
Sweet iced tea; iced tea; sweet tea | Té helado; té frío; nestea | Chá gelado; ice tea | fndds 92309000 | 45 0 10.8 0.22 | glass~262 cup~248 | 1.05 | 1 drinks vegan
Unsweetened iced tea | Té helado sin azúcar | Chá gelado sem açúcar | fndds 92308020 | 1 0 0.3 0 | glass~250 cup~236.6 | 1 | 0 drinks vegan
Kombucha | Kombucha | Kombucha | fndds 92306920 | 16 0.1 3.98 0.01 | glass~262 cup~248 | 1.05 | 1 drinks vegan
Bubble tea; boba | Té de burbujas | Bubble tea | fndds 92306910 | 55 0.39 10.35 1.39 | glass~470 cup=240 | 1 | 0 drinks vegetarian dairy
Energy drink; red bull | Bebida energética; red bull; energizante | Energético; red bull | fndds 95310600 | 43 0.46 10.23 0 | can~262 glass~262 cup=248 | 1.05 | 1 drinks vegan
Monster energy drink; monster | Bebida energética Monster; monster | Energético Monster; monster | fndds 95310400 | 47 0.47 11.28 0 | can~496 glass~262 cup~248 | 1.05 | 1 drinks vegan
Sugar-free energy drink; sugar free red bull; monster zero; celsius | Bebida energética sin azúcar; monster zero | Energético zero; monster zero | fndds 95313200 | 4 0.25 0.7 0.08 | can~250 glass~250 cup=240 | 1 | 1 drinks vegan
Sports drink; gatorade; powerade | Bebida isotónica; gatorade; powerade; aquarius | Isotônico; gatorade | fndds 95321000 | 26 0 6.43 0 | bottle~524 glass~262 cup=248 | 1.05 | 1 drinks vegan
Low-calorie sports drink | Bebida isotónica light | Isotônico light | fndds 95323000 | 8 0.05 1.94 0.01 | bottle~500 glass~250 cup=240 | 1 | 0 drinks vegan
Electrolyte drink; ~liquid iv | Suero oral | Soro de reidratação | fndds 95330100 | 10 0 2.45 0 | glass~262 cup~248 | 1.05 | 0 drinks vegan
Chocolate milkshake; chocolate shake | Malteada de chocolate; batido de chocolate | Milk-shake de chocolate; milkshake de chocolate | fndds 11542100 | 150 3.7 20.36 6.66 | glass~331 cup=224 | 0.95 | 1 drinks vegetarian dairy egg soy
Milkshake; vanilla milkshake; strawberry milkshake | Malteada; batido de vainilla; batido de fresa | Milk-shake; milkshake | fndds 11542200 | 148 3.37 19.59 6.52 | glass~331 cup=224 | 0.95 | 1 drinks vegetarian dairy egg
Alcohol-free beer; non alcoholic beer | Cerveza sin alcohol; cerveza sin | Cerveja sem álcool; cerveja zero | fndds 92803000 | 37 0.21 8.05 0.12 | can~330 bottle~330 glass~250 cup~236.6 | 1 | 1 drinks vegan gluten
Soursop nectar | Néctar de guanábana; jugo de guanábana | Néctar de graviola; suco de graviola | fndds 64221010 | 59 0.11 14.93 0.17 | glass~262 cup~248 | 1.05 | 0 drinks vegan
Blackberry juice | Jugo de mora | Suco de amora | fndds 64104600 | 38 0.3 7.8 0.6 | glass~262 cup~248 | 1.05 | 0 drinks vegan
Celery juice | Jugo de apio | Suco de salsão | fndds 75132100 | 17 0.49 3.32 0.16 | glass~249 cup=236 | 1 | 0 drinks vegan
Vegetable juice | Jugo de verduras | Suco de vegetais | fndds 74303000 | 22 0.93 3.87 0.31 | glass~262 cup~248 | 1.05 | 0 drinks vegan
Aloe vera drink | Bebida de aloe vera | Bebida de babosa | fndds 75200700 | 15 0 3.75 0 | glass~262 cup~248 | 1.05 | 0 drinks vegan
Oat atole | Atole de avena | Atole de aveia | fndds 92611100 | 83 1.74 15.46 1.58 | glass~262 cup=248 | 1.05 | 0 drinks vegetarian gluten dairy
`;
