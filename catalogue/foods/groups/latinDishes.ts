export const latinDishes = `
Taco | Taco | Taco | fndds 58102000 | 246 15.31 15.62 13.56 | piece~100 cup=120 large=160 | 0.51 | 2 prepared meat gluten dairy
Beef taco | Taco de res con queso | Taco de carne | fndds 58102010 | 249 15.47 15.3 13.94 | piece~100 cup=120 large=160 | 0.51 | 1 prepared meat gluten dairy
Street taco; ~carne asada taco; ~al pastor taco | Taco de carne; taco de bistec; taco de asada; taco de res; taco de carne asada; ~taco al pastor; ~taco de carnitas; ~taco de barbacoa; ~taco de suadero | Taco de carne sem queijo | fndds 58102220 | 243 15.15 15.94 13.18 | piece~80 cup=120 large=150 | 0.51 | 2 prepared meat gluten
Chicken taco | Taco de pollo | Taco de frango | fndds 58102050 | 211 16.23 15.3 9.6 | piece~100 cup=120 large=160 | 0.51 | 1 prepared meat gluten dairy
Pork taco | Taco de cerdo con queso | Taco de porco | fndds 58102030 | 251 14.82 15.3 14.5 | piece~100 cup=120 large=160 | 0.51 | 1 prepared meat gluten dairy
Fish taco | Taco de pescado | Taco de peixe | fndds 58102210 | 275 11.62 22.99 15.29 | piece~110 cup=120 small=100 large=150 | 0.51 | 1 prepared pescatarian gluten dairy egg fish
Bean taco | Taco de frijoles | Taco de feijão | fndds 58102070 | 176 5.8 22.99 7.28 | piece~100 cup=120 large=160 | 0.51 | 0 prepared meat gluten dairy
Burrito | Burrito | Burrito | fndds 58102300 | 219 11.12 23.87 8.54 | piece=220 cup=120 small=220 large=330 | 0.51 | 2 prepared meat gluten dairy
Beef burrito; steak burrito | Burrito de carne | Burrito de carne | fndds 58102340 | 225 10.78 26.05 8.29 | piece=220 cup=120 small=220 large=330 | 0.51 | 1 prepared meat gluten dairy
Chicken burrito | Burrito de pollo | Burrito de frango | fndds 58102540 | 209 11.1 26.05 6.45 | piece=220 cup=120 small=220 large=330 | 0.51 | 1 prepared meat gluten dairy
Bean and cheese burrito; bean burrito | Burrito de frijoles | Burrito de feijão | fndds 58102610 | 196 8.1 29.49 5.16 | piece=190 cup=120 small=190 large=285 | 0.51 | 1 prepared meat gluten dairy
Breakfast burrito | Burrito de huevo | Burrito de ovo | fndds 34003100 | 249 10.91 20.06 13.71 | piece=180 | - | 1 prepared meat gluten dairy egg
Chicken burrito bowl; burrito bowl; ~chipotle bowl; ~chipotle chicken burrito bowl | Bowl de burrito de pollo | Bowl de burrito de frango | fndds 58102780 | 145 13.03 10.58 5.44 | bowl~400 cup=120 | 0.51 | 1 prepared meat dairy
Quesadilla; cheese quesadilla | Quesadilla; quesadilla de queso; ~sincronizada | Quesadilla | fndds 58104710 | 316 13.36 28.62 16.21 | piece~90 cup=95 | 0.4 | 2 prepared meat gluten dairy
Chicken quesadilla | Quesadilla de pollo | Quesadilla de frango | fndds 58104740 | 287 14.45 27.32 12.99 | piece~150 cup=95 | 0.4 | 1 prepared meat gluten dairy
Beef quesadilla | Quesadilla de carne; gringa | Quesadilla de carne | fndds 58104730 | 305 14.07 27.32 15.13 | piece~150 cup=95 | 0.4 | 0 prepared meat gluten dairy
Chicken enchiladas; enchiladas | Enchiladas de pollo; enchiladas; enchiladas verdes; enchiladas rojas | Enchiladas de frango | fndds 58102830 | 178 10.03 14.64 9.02 | serving~300 piece~100 cup=170 | 0.72 | 1 prepared meat gluten dairy
Beef enchiladas | Enchiladas de res | Enchiladas de carne | fndds 58102810 | 191 9.76 14.64 10.54 | serving~300 piece~100 cup=170 | 0.72 | 0 prepared meat gluten dairy
Cheese enchiladas | Enchiladas de queso; ~enfrijoladas; ~entomatadas | Enchiladas de queijo | fndds 58102840 | 165 6.37 17.34 8.2 | serving~300 piece~100 cup=170 | 0.72 | 0 prepared meat gluten dairy
Chilaquiles | Chilaquiles; chilaquiles verdes; chilaquiles rojos | Chilaquiles | fndds 58100360 | 195 10.63 14.9 10.67 | serving~250 plate~300 cup=170 | 0.72 | 1 prepared meat dairy egg
Tamale | Tamal | Tamal | fndds 58103100 | 174 7.38 15.8 9.04 | piece~130 cup=170 | 0.72 | 1 prepared meat
Chicken tamale | Tamal de pollo | Tamal de frango | fndds 58103130 | 174 7.38 15.8 9.04 | piece~130 cup=170 | 0.72 | 1 prepared meat
Pork tamale | Tamal de cerdo | Tamal de porco | fndds 58103125 | 174 7.38 15.8 9.04 | piece~130 cup=170 | 0.72 | 0 prepared meat
Corn tamale | Tamal de elote; humita | Tamal de milho | sr28 36411 | 186 3.48 26.68 7.21 | piece~130 | - | 0 prepared meat dairy
Sweet tamale | Tamal dulce | Tamal doce | fndds 53430700 | 259 2.22 35.61 12.57 | piece~110 | - | 0 prepared meat dairy
Chicken fajita; fajitas | Fajita de pollo; fajitas | Fajita de frango | fndds 58105000 | 206 11.33 17.99 9.8 | piece~150 cup=120 | 0.51 | 1 prepared meat gluten dairy
Beef fajita | Fajita de res | Fajita de carne | fndds 58105050 | 231 12.07 17.99 12.24 | piece~150 cup=120 | 0.51 | 0 prepared meat gluten dairy
Nachos; nachos with cheese | Nachos con queso | Nachos com queijo | fndds 58104120 | 266 4.46 27.83 15.74 | serving=125 cup=135 | 0.57 | 1 prepared vegetarian dairy
Chicken taquitos; taquitos; flautas | Flautas de pollo; flautas; tacos dorados | Taquitos de frango | fndds 58104835 | 269 12.53 31.61 10.41 | serving=120 piece~40 cup=120 | 0.51 | 1 prepared meat gluten dairy
Gordita | Gordita; sope | Gordita | fndds 58104290 | 296 16.99 13.12 19.36 | piece~130 cup=120 | 0.51 | 1 prepared meat gluten dairy
Chimichanga | Chimichanga | Chimichanga | fndds 58104500 | 324 12.08 25.76 18.8 | piece=190 cup=120 | 0.51 | 0 prepared meat gluten dairy
Cheese pupusa; pupusa | Pupusa de queso; pupusa | Pupusa de queijo | sr28 36409 | 256 11.72 22.39 13.25 | piece~120 | - | 1 prepared vegetarian dairy
Pork pupusa | Pupusa de chicharrón | Pupusa de porco | sr28 36410 | 232 11.51 23.02 10.43 | piece~120 | - | 0 prepared meat dairy
Bean pupusa | Pupusa de frijol | Pupusa de feijão | sr28 36408 | 229 5.59 31.49 9.01 | piece~120 | - | 0 prepared meat dairy
Beef empanada; empanada | Empanada de carne; empanada; empanadilla | Empanada de carne; empanada | sr28 36403 | 335 11.31 31.19 18.37 | piece=89 | - | 2 prepared meat gluten dairy egg
Chicken empanada | Empanada de pollo | Empanada de frango | fndds 58116125 | 309 12.57 27.45 16.46 | piece~89 small=35 | - | 1 prepared meat gluten dairy egg
Cheese empanada | Empanada de queso; empanada de verdura | Empanada de queijo | fndds 58116115 | 265 5.75 31.5 13.16 | piece~89 small=35 | - | 1 prepared meat gluten dairy egg
Ham and cheese turnover; hot pocket | Empanada de jamón y queso | Enroladinho de presunto e queijo; joelho; ~risole | fndds 58126130 | 256 9.32 27.85 11.82 | piece~100 small=35 | - | 1 prepared meat gluten dairy egg
Seafood turnover | Empanada de pescado; empanada de atún | Empanada de peixe | fndds 58126275 | 207 9.39 24.57 7.91 | piece~89 small=35 | - | 0 prepared meat gluten dairy egg fish shellfish
Chile relleno | Chile relleno | Pimenta recheada | fndds 75410500 | 228 7.84 10.38 17.2 | piece=143 cup=176 | 0.74 | 1 prepared vegetarian gluten dairy egg
Chicken mole | Pollo con mole; mole con pollo; mole poblano | Frango com mole | fndds 27146160 | 137 18.97 3.22 5.58 | serving=244 cup=244 | 1.03 | 1 prepared meat gluten nuts peanut sesame
Mexican stewed chicken; chicken tinga | Tinga de pollo; pollo entomatado; tinga | Frango ao molho mexicano | fndds 27141050 | 120 11.98 2.48 7.06 | serving=244 cup=244 | 1.03 | 1 prepared meat
Picadillo | Picadillo | Picadinho mexicano | fndds 27116350 | 169 14.27 1.28 11.38 | serving=166 cup=222 | 0.94 | 1 prepared meat
Picadillo with potatoes | Picadillo con papas | Carne moída com batata | fndds 27211550 | 137 10.42 5.6 7.88 | serving=166 cup=222 | 0.94 | 1 prepared meat
Pork in chili sauce | Cerdo en salsa de chile | Porco ao molho de pimenta | fndds 27121000 | 95 11.64 2.68 3.99 | serving=177 cup=236 | 1 | 0 prepared meat
Ropa vieja | Ropa vieja | Ropa vieja | fndds 27118130 | 258 17.69 3.91 19.13 | serving=150 cup=200 | 0.85 | 0 prepared meat
Ceviche | Ceviche; cebiche; ceviche de pescado | Ceviche | fndds 27151030 | 63 10.53 3.58 0.76 | serving~200 cup=250 | 1.06 | 1 prepared pescatarian fish shellfish
Shrimp cocktail; prawn cocktail | Cóctel de camarones; cóctel de gambas | Coquetel de camarão | fndds 27150110 | 99 13.24 7.92 1.22 | serving=125 cup=250 | 1.06 | 1 prepared pescatarian fish shellfish
Garlic shrimp | Camarones al ajillo; gambas al ajillo | Camarão ao alho e óleo | fndds 27151050 | 281 11.56 2.45 24.96 | serving~130 cup=212 | 0.9 | 1 prepared pescatarian dairy shellfish
Arroz con pollo | Arroz con pollo | Galinhada; arroz de frango | sr28 36401 | 174 12.02 20.03 5.06 | plate~300 cup=141 | 0.6 | 2 prepared meat
Mexican rice; Spanish rice | Arroz rojo; arroz a la mexicana | Arroz mexicano; arroz de tomate | fndds 58163410 | 115 2.87 19.65 2.6 | cup=243 | 1.03 | 1 prepared meat
Yellow rice | Arroz amarillo | Arroz amarelo | fndds 56205170 | 103 1.76 18.7 2.43 | cup=163 | 0.69 | 0 prepared meat
Rice with black beans; gallo pinto | Arroz con frijoles; gallo pinto; moros y cristianos; congrí | Arroz misturado com feijão preto | sr28 36405 | 151 4.64 24.4 3.85 | cup=146 | 0.62 | 1 prepared meat
Red beans and rice | Arroz con habichuelas | Arroz com feijão vermelho | sr28 36406 | 142 3.96 23.74 3.46 | cup=157 | 0.66 | 0 prepared meat
Rice with pigeon peas | Arroz con gandules | Arroz com guandu | sr28 36407 | 182 3.5 30.75 4.98 | cup=115 | 0.49 | 0 prepared meat
Soupy rice with chicken; asopao | Arroz caldoso con pollo; asopao | Arroz caldoso de frango | fndds 58155410 | 151 12.07 16.47 4.04 | plate~350 cup=263 | 1.11 | 0 prepared meat
Coconut rice | Arroz con coco | Arroz de coco | fndds 58161200 | 267 3.57 26.55 17.23 | cup=200 | 0.85 | 0 prepared vegan nuts
Rice with squid | Arroz con calamares | Arroz de lula | fndds 58155910 | 264 8.87 29.31 11.8 | plate~300 cup=160 | 0.68 | 0 prepared pescatarian fish shellfish
Paella | Paella; paella mixta | Paella | fndds 27360090 | 169 9.53 15.77 7.17 | plate=300 cup=240 | 1.01 | 2 prepared meat fish shellfish
Seafood paella | Paella de marisco; arroz con mariscos | Paella de frutos do mar; arroz de marisco | fndds 27350020 | 143 8.03 16.44 4.76 | plate=300 cup=240 | 1.01 | 1 prepared meat fish shellfish
Ham croquettes; croquettes | Croquetas de jamón; croquetas | Croquete de presunto | fndds 27220080 | 273 17.97 2.6 20.74 | serving~120 piece~30 cup=140 | 0.59 | 1 prepared meat gluten dairy egg
Chicken croquettes | Croquetas de pollo | Croquete de frango | fndds 27246300 | 262 20.83 2.59 18.75 | serving~120 piece~30 cup=140 | 0.59 | 1 prepared meat gluten dairy egg
Salt cod fritters | Buñuelos de bacalao; bacalaítos | Bolinho frito de bacalhau; patanisca de bacalhau | fndds 58117410 | 281 14.43 36.1 8.63 | serving~90 piece~30 | - | 1 prepared pescatarian gluten egg fish
Biscayan cod | Bacalao a la vizcaína | Bacalhau à biscainha | fndds 27351040 | 190 9.2 11.06 12.24 | serving=175 cup=175 | 0.74 | 0 prepared pescatarian fish
Octopus salad | Salpicón de pulpo | Salada de polvo | fndds 27451060 | 170 9.67 5.56 11.95 | serving=90 cup=180 | 0.76 | 0 prepared pescatarian shellfish
Stewed tripe | Callos; guiso de mondongo | Bucho ensopado; tripas guisadas | fndds 27362000 | 109 8.56 9.49 4.05 | serving=210 cup=280 | 1.18 | 0 prepared meat
Steak with onions | Bistec encebollado | Bife acebolado | fndds 27418410 | 321 20.92 3.89 24.12 | steak~140 cup=179 | 0.76 | 1 prepared meat
Liver and onions | Hígado encebollado | Fígado acebolado | fndds 27460750 | 129 16.68 6.97 3.6 | serving~140 cup=202 | 0.85 | 0 prepared meat gluten
Mofongo | Mofongo | Mofongo | fndds 77201210 | 358 13.16 26.97 22.82 | serving=100 cup=200 | 0.85 | 0 prepared meat
Stuffed potato | Papa rellena | Bolinho de batata recheado | fndds 77121010 | 185 4.9 16.18 11.33 | piece=95 | - | 0 prepared meat gluten egg
Hallaca | Hallaca | Hallaca | fndds 58117510 | 157 5.82 9.37 10.83 | piece=95 | - | 0 prepared meat
Home fries; fried potatoes; ~patatas bravas | Papas salteadas; patatas a lo pobre; ~patatas bravas; ~bravas | Batata sauté | fndds 71403020 | 197 1.92 18.4 13.03 | serving~150 cup=200 | 0.85 | 1 prepared vegan
Stewed potatoes | Papas guisadas; patatas guisadas | Batata ensopada | fndds 71703990 | 103 1.99 16.26 3.39 | serving~200 cup=250 | 1.06 | 0 prepared meat
Ratatouille | Ratatouille; pisto | Ratatouille | fndds 75316050 | 67 1.09 5.77 4.73 | serving=108 cup=215 | 0.91 | 1 prepared vegan
Russian salad | Ensalada rusa; ensaladilla rusa; ensaladilla | Salada de maionese; maionese de legumes; salada russa | taco 545 | 96 1.1 8.9 7 | serving~150 heaped~35 cup~200 | 0.85 | 2 prepared vegetarian egg soy
`;
