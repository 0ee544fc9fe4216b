export const legumes = `
Brazilian carioca beans | Frijol carioca con caldo | Feijão carioca cozido; feijão cozido; feijão carioquinha | taco 561 | 76 4.8 13.6 0.5 | ladle~140 heaped~20 cup~240 plate~280 | 1.01 | 3 pantry vegan
Black beans in broth | Frijoles negros de la olla; frijoles de la olla | Feijão preto cozido | taco 567 | 77 4.5 14 0.5 | ladle~140 heaped~20 cup~240 plate~280 | 1.01 | 2 pantry vegan
Cooked black beans; beans | Frijoles negros cocidos; frijoles cocidos; porotos negros; caraotas; alubias negras | Feijão preto sem caldo | sr28 16015 | 132 8.86 23.71 0.54 | serving~130 can~240 cup=172 | 0.73 | 3 pantry vegan
Dry black beans | Frijoles negros crudos | Feijão preto cru | sr28 16014 | 341 21.6 62.36 1.42 | serving~50 cup=194 tbsp=12.1 | 0.82 | 0 pantry vegan
Dry carioca beans | Frijol carioca crudo | Feijão carioca cru; feijão cru | taco 562 | 329 20 61.2 1.3 | serving~50 | - | 0 pantry vegan
Cooked pinto beans | Frijoles pintos cocidos; alubias pintas; frijoles bayos; porotos | Feijão rajado cozido | sr28 16043 | 143 9.01 26.22 0.65 | serving~130 can~240 cup=171 tbsp=10.6 | 0.72 | 2 pantry vegan
Cooked kidney beans; red beans | Frijoles rojos cocidos; alubias rojas; habichuelas | Feijão vermelho cozido | sr28 16028 | 127 8.67 22.8 0.5 | serving~130 can~240 cup=177 tbsp=11 | 0.75 | 2 pantry vegan
Cooked white beans; cannellini beans | Frijoles blancos cocidos; alubias blancas cocidas; alubias; judías blancas; frijoles blancos | Feijão branco cozido | sr28 16050 | 139 9.73 25.09 0.35 | serving~130 can~240 cup=179 tbsp=11.2 | 0.76 | 2 pantry vegan
Black-eyed peas | Frijoles de carita; carillas | Feijão-fradinho; feijão-de-corda | sr28 16063 | 116 7.73 20.76 0.53 | serving~130 cup=171 | 0.72 | 1 pantry vegan
Lima beans; butter beans | Frijoles de Lima; judiones; pallares | Feijão-de-lima | sr28 16072 | 115 7.8 20.88 0.38 | serving~130 cup=188 tbsp=11.7 | 0.79 | 0 pantry vegan
Fava beans; broad beans | Habas | Favas | sr28 16053 | 110 7.6 19.65 0.4 | serving~130 cup=170 | 0.72 | 1 pantry vegan
Adzuki beans | Frijoles azuki; judías azuki | Feijão azuki | sr28 16002 | 128 7.52 24.77 0.1 | serving~130 cup=230 | 0.97 | 0 pantry vegan
Mung beans | Frijoles mungo; judías mungo | Feijão-mungo | sr28 16081 | 105 7.02 19.15 0.38 | serving~130 cup=202 | 0.85 | 0 pantry vegan
Pigeon peas | Gandules | Feijão-guandu | sr28 16102 | 121 6.76 23.25 0.38 | serving~130 cup=168 | 0.71 | 0 pantry vegan
Cooked lentils | Lentejas cocidas | Lentilha cozida | sr28 16070 | 116 9.02 20.13 0.38 | serving~150 plate~300 can~240 cup=198 tbsp=12.3 | 0.84 | 3 pantry vegan
Dry lentils | Lentejas crudas; lentejas secas | Lentilha crua | sr28 16069 | 352 24.63 63.35 1.06 | serving~60 cup=192 tbsp=12 | 0.81 | 1 pantry vegan
Dry red lentils | Lentejas rojas crudas | Lentilha vermelha crua | sr28 16144 | 358 23.91 63.1 2.17 | serving~60 cup=192 | 0.81 | 0 pantry vegan
Cooked chickpeas; garbanzo beans | Garbanzos cocidos | Grão-de-bico cozido | sr28 16057 | 164 8.86 27.42 2.59 | serving~130 plate~250 can~240 cup=164 | 0.69 | 3 pantry vegan
Dry chickpeas | Garbanzos crudos; garbanzos secos | Grão-de-bico cru | sr28 16056 | 378 20.47 62.95 6.04 | serving~60 cup=200 tbsp=12.5 | 0.85 | 0 pantry vegan
Canned chickpeas | Garbanzos en lata; garbanzos de bote | Grão-de-bico em conserva | sr28 16358 | 139 7.05 22.53 2.77 | serving~130 can=253 cup~160 | 0.68 | 1 pantry vegan
Split peas | Arvejas partidas | Ervilha partida | sr28 16086 | 118 8.34 21.1 0.39 | serving~130 cup=196 tbsp=12.2 | 0.83 | 0 pantry vegan
Refried beans | Frijoles refritos | Feijão refrito; ~tutu de feijão; ~tutu | fndds 41205010 | 90 4.98 13.55 2.01 | serving~120 cup=260 | 1.1 | 2 pantry meat
Baked beans | Frijoles en salsa de tomate; alubias en salsa de tomate | Feijão ao molho de tomate | sr28 16006 | 94 4.75 21.14 0.37 | serving~200 can~415 cup=254 | 1.07 | 2 pantry vegan
Lupini beans | Altramuces; chochos | Tremoço | taco 586 | 121 11.1 12.4 3.8 | serving~50 | - | 0 pantry vegan peanut
Edamame | Edamame | Edamame | fndds 41420020 | 140 11.54 8.63 7.58 | serving=80 cup=160 | 0.68 | 2 pantry vegan soy
Cooked soybeans | Soja cocida; soya | Soja cozida | sr28 16109 | 172 18.21 8.36 8.97 | serving~90 cup=172 tbsp=10.7 | 0.73 | 0 pantry vegan soy
Hummus; houmous | Hummus; humus | Homus; húmus | sr28 16158 | 166 7.9 14.29 9.6 | serving~45 tbsp=15 cup=246 | 1.04 | 2 pantry vegan sesame
Textured soy protein; tvp; soy mince | Soja texturizada; soya texturizada; carne de soya | Proteína de soja texturizada; carne de soja; pts | fndds 41440000 | 366 51.1 32.9 3.33 | serving~35 cup=68 | 0.29 | 2 pantry vegan soy
Firm tofu; tofu | Tofu firme; tofu | Tofu firme; tofu | sr28 16426 | 144 17.27 2.78 8.72 | serving~125 slice~40 cup=252 | 1.07 | 2 dairy vegan soy
Soft tofu; silken tofu | Tofu blando; tofu sedoso | Tofu macio | sr28 16127 | 61 7.17 1.18 3.69 | serving~125 cup=248 | 1.05 | 1 dairy vegan soy
Fried tofu | Tofu frito | Tofu frito | sr28 16129 | 270 18.82 8.86 20.18 | serving~85 | - | 0 dairy vegan soy
Tempeh | Tempeh | Tempeh | sr28 16114 | 192 20.29 7.64 10.8 | serving~100 cup=166 | 0.7 | 2 dairy vegan gluten soy
Veggie burger patty | Medallón vegetal | Hambúrguer vegetal | fndds 41811890 | 177 15.7 14.27 6.3 | piece~70 cup=125 | 0.53 | 1 dairy vegetarian gluten dairy egg soy
Vegetarian sausage | Salchicha vegetal | Salsicha vegetal | sr28 16107 | 255 20.28 8.09 18.16 | piece=25 slice=28 | - | 0 dairy vegetarian gluten egg soy
Meat-free chicken | Pollo vegetal | Frango vegetal | sr28 43128 | 224 23.64 3.64 12.73 | serving~85 cup=168 | 0.71 | 0 dairy vegetarian gluten egg soy
Meat-free meatballs | Albóndigas vegetales | Almôndega vegetal | sr28 43132 | 197 21 8 9 | serving~85 piece~18 cup=144 | 0.61 | 0 dairy vegetarian gluten egg soy
Falafel | Falafel | Falafel | sr28 16138 | 333 13.31 31.84 17.8 | serving~85 piece=17 | - | 1 prepared vegan gluten sesame
`;
