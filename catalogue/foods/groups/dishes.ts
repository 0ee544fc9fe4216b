export const dishes = `
Spaghetti bolognese; pasta bolognese; pasta with meat sauce; spaghetti with meat sauce; spag bol; ~spaghetti and meatballs | Pasta a la boloñesa; espaguetis a la boloñesa; macarrones a la boloñesa | Macarrão à bolonhesa; espaguete à bolonhesa; macarronada | fndds 58146322 | 125 5.86 19.15 2.58 | plate~330 serving=250 cup=250 | 1.06 | 2 prepared meat gluten dairy egg
Pasta with tomato sauce; spaghetti with tomato sauce; spaghetti marinara | Pasta con tomate; macarrones con tomate; espaguetis con tomate; fideos con tuco | Macarrão ao sugo; macarrão com molho de tomate | fndds 58146222 | 106 3.69 19.88 1.2 | plate~300 serving=250 cup=250 | 1.06 | 2 prepared vegetarian gluten dairy
Pasta with cream sauce; fettuccine alfredo; pasta alfredo | Pasta con crema; pasta Alfredo; pasta con nata | Macarrão ao molho branco | fndds 58146382 | 154 4.03 16.85 7.7 | plate~300 serving=250 cup=250 | 1.06 | 1 prepared meat gluten dairy egg
Creamy pasta with meat; ~carbonara; ~spaghetti carbonara; ~pasta carbonara | Pasta con crema y carne; ~pasta carbonara; ~espaguetis a la carbonara | Macarrão cremoso com carne; ~macarrão à carbonara; ~carbonara | fndds 58146402 | 164 6.14 16.69 7.87 | plate~300 serving=250 cup=250 | 1.06 | 1 prepared meat gluten dairy egg
Chicken alfredo; creamy chicken pasta | Pasta Alfredo con pollo | Macarrão ao molho branco com frango | fndds 58146422 | 157 6.32 16.69 7.03 | plate~330 serving=250 cup=250 | 1.06 | 1 prepared meat gluten dairy egg
Chicken and tomato pasta; chicken pasta | Pasta con pollo y tomate | Macarrão ao sugo com frango | fndds 58146342 | 118 6.04 19.15 1.74 | plate~330 serving=250 cup=250 | 1.06 | 1 prepared meat gluten dairy
Seafood pasta | Pasta con mariscos; ~fideuá | Macarrão com frutos do mar | fndds 58146362 | 113 5.58 19.42 1.19 | plate~330 serving=250 cup=250 | 1.06 | 0 prepared pescatarian gluten dairy fish shellfish
Macaroni and cheese; mac and cheese | Macarrones con queso | Macarrão com queijo | fndds 58145110 | 223 8.68 23.08 10.5 | serving=230 cup=230 | 0.97 | 2 prepared vegetarian gluten dairy egg
Lasagna; lasagne; beef lasagna | Lasaña; lasaña de carne | Lasanha à bolonhesa; lasanha; lasanha de carne | fndds 58130011 | 139 7.45 16.17 4.97 | serving=250 chunk=250 cup=250 | 1.06 | 2 prepared meat gluten dairy egg
Chicken lasagna | Lasaña de pollo | Lasanha de frango | fndds 58130140 | 205 13.74 14.01 10.37 | serving=250 chunk=250 cup=250 | 1.06 | 1 prepared meat gluten dairy egg
Vegetable lasagna | Lasaña de verduras | Lasanha de legumes | fndds 58130320 | 188 11.2 14.52 9.38 | serving=250 chunk=250 cup=250 | 1.06 | 1 prepared vegetarian gluten dairy egg
Meat ravioli; ravioli | Ravioles de carne; ravioles; raviolis | Ravióli de carne; ravióli | fndds 58131320 | 148 8.74 14.46 6.25 | serving=250 cup=250 | 1.06 | 1 prepared meat gluten dairy egg
Cheese ravioli | Ravioles de queso; ravioles de ricota | Ravióli de queijo | fndds 58131520 | 98 3.98 15.22 2.3 | serving=250 cup=250 | 1.06 | 1 prepared meat gluten dairy egg
Cheese tortellini; tortellini | Tortellini de queso; tortellini | Capelete de queijo; capeletti | fndds 58134620 | 149 6.18 23 3.65 | serving=250 cup=250 | 1.06 | 1 prepared meat gluten dairy egg
Spinach and cheese cannelloni | Canelones de espinacas | Canelone de ricota e espinafre | fndds 58134810 | 157 6.31 18.36 6.51 | serving~220 piece=74 cup=208 | 0.88 | 0 prepared meat gluten dairy egg
Pasta salad | Ensalada de pasta | Salada de macarrão | fndds 58148114 | 133 3.7 20.9 3.72 | serving=136 cup=204 | 0.86 | 1 prepared vegetarian gluten dairy egg soy
Tuna pasta salad | Ensalada de pasta con atún | Salada de macarrão com atum | fndds 58148130 | 200 6.69 20.88 9.9 | serving=136 cup=204 | 0.86 | 0 prepared pescatarian gluten egg soy fish
Tuna pasta bake; tuna casserole; tuna pasta | Pasta gratinada con atún | Macarrão de forno com atum | fndds 27250610 | 168 10.12 15.41 7.3 | serving=280 cup=224 | 0.95 | 1 prepared pescatarian gluten dairy egg fish
Fried rice | Arroz frito; arroz tres delicias; arroz chino | Arroz frito; yakimeshi; arroz chau chau | fndds 58150310 | 174 3.84 32.5 3.19 | serving=198 cup=198 | 0.84 | 2 prepared meat gluten egg soy shellfish sesame
Chicken fried rice | Arroz frito con pollo; arroz chaufa | Arroz frito com frango | fndds 58150320 | 173 7.28 27.62 3.66 | serving=198 cup=198 | 0.84 | 1 prepared meat gluten egg soy sesame
Egg fried rice; vegetable fried rice | Arroz frito con huevo | Arroz frito com ovo | fndds 58150110 | 174 3.84 32.5 3.19 | serving=166 cup=166 | 0.7 | 1 prepared vegetarian gluten egg soy sesame
Shrimp fried rice | Arroz frito con camarones | Arroz frito com camarão | fndds 58150510 | 166 6.68 27.85 2.97 | serving=198 cup=198 | 0.84 | 0 prepared pescatarian gluten egg soy shellfish sesame
Rice with peas and carrots; vegetable rice | Arroz con verduras; arroz primavera | Arroz à grega; arroz com legumes | fndds 58160510 | 128 2.69 23.25 2.45 | cup=160 heaped~25 serving=120 | 0.68 | 1 prepared vegan
Creamy rice; risotto | Arroz cremoso; risotto | Arroz cremoso; risoto | fndds 58164520 | 166 5.16 20.01 7.03 | plate~280 serving=153 cup=204 | 0.86 | 1 prepared meat dairy
Rice pilaf; pilau rice | Arroz pilaf | Arroz pilaf | fndds 58162310 | 137 3.29 24.08 3.03 | serving=155 cup=206 | 0.87 | 0 prepared meat gluten dairy
Rice with lentils; mujaddara | Arroz con lentejas; lentejas con arroz | Arroz com lentilha | fndds 58160805 | 150 5.5 21.43 4.83 | serving=155 cup=207 | 0.87 | 0 prepared vegan
Chicken biryani; biryani | Biryani de pollo | Biryani de frango | fndds 27243100 | 104 7.15 13.55 2.38 | serving=245 cup=196 | 0.83 | 1 prepared meat dairy nuts
Vegetable biryani | Biryani de verduras | Biryani de legumes | fndds 58160000 | 109 1.93 17.91 3.2 | serving=215 cup=172 | 0.73 | 0 prepared vegetarian dairy nuts
Congee | Congee | Papa de arroz | fndds 56205101 | 39 0.8 8.4 0.08 | serving=255 cup=255 | 1.08 | 0 prepared vegan
Chicken curry; curry; ~chicken tikka masala; ~butter chicken; ~chicken korma | Pollo al curry; curry de pollo; ~pollo tikka masala | Frango ao curry; caril de frango | fndds 27146150 | 107 6.48 6.54 6.48 | serving=240 cup=240 | 1.01 | 2 prepared meat gluten dairy nuts
Beef curry; ~lamb curry | Curry de res; curry de ternera | Carne ao curry | fndds 27116100 | 113 7.57 6.53 6.57 | serving=240 cup=240 | 1.01 | 1 prepared meat gluten dairy nuts
Fish curry | Curry de pescado | Peixe ao curry | fndds 27150320 | 93 4.94 6.65 5.42 | serving=240 cup=240 | 1.01 | 0 prepared pescatarian gluten dairy nuts fish
Vegetable curry | Curry de verduras | Curry de legumes | fndds 75440600 | 86 1.6 8.81 5.27 | serving=240 cup=240 | 1.01 | 1 prepared vegetarian gluten dairy nuts
Lentil curry | Curry de lentejas | Curry de lentilha | fndds 41311030 | 111 3.68 12.33 5.65 | serving=240 cup=240 | 1.01 | 1 prepared vegetarian dairy
Dal; dhal; daal | Dal | Dal | fndds 41305050 | 145 8.6 19.17 4.31 | serving=240 cup=240 | 1.01 | 1 prepared vegetarian dairy
Palak paneer; saag paneer | Palak paneer | Palak paneer | fndds 72125310 | 101 5.42 4.28 7.02 | serving=200 cup=200 | 0.85 | 0 prepared vegetarian dairy nuts
Chickpeas with spinach; chana saag | Garbanzos con espinacas | Grão-de-bico com espinafre | fndds 72125500 | 89 4.1 8.79 4.33 | serving=245 cup=245 | 1.04 | 0 prepared vegetarian dairy
Samosa | Samosa | Samosa; chamuça | fndds 58124500 | 310 5.14 33.16 17.47 | piece~60 serving=75 small=25 | - | 1 prepared meat gluten dairy
Pakora | Pakora | Pakora | fndds 75440400 | 125 4.92 16.24 4.77 | serving=48 | - | 0 prepared vegetarian gluten
Dosa | Dosa | Dosa | fndds 55702100 | 210 5.7 37.04 4.05 | piece=80 serving=80 small=35 large=155 | - | 0 prepared vegetarian dairy
Idli | Idli | Idli | fndds 55702000 | 128 6.36 24.98 0.35 | piece=38 serving=76 | - | 0 prepared vegan
Sushi; sushi roll; maki | Sushi; maki | Sushi | fndds 58151100 | 94 2.92 18.39 0.67 | serving~240 piece=30 cup=150 | 0.63 | 2 prepared pescatarian gluten egg soy fish shellfish sesame
California roll | Rollo California | Uramaki Califórnia | fndds 58151180 | 94 2.92 18.39 0.67 | serving~240 piece=30 cup=150 | 0.63 | 1 prepared pescatarian gluten egg soy fish shellfish sesame
Salmon roll; salmon sushi | Maki de salmón; sushi de salmón | Sushi de salmão; hossomaki de salmão; ~temaki; ~temaki de salmão | fndds 58151200 | 103 6.88 15.3 1.28 | serving~240 piece=30 cup=150 | 0.63 | 1 prepared pescatarian gluten soy fish sesame
Tuna roll | Maki de atún | Sushi de atum | fndds 58151220 | 97 7.4 15.3 0.26 | serving~240 piece=30 cup=150 | 0.63 | 0 prepared pescatarian gluten egg soy fish sesame
Vegetable sushi roll | Maki vegetal | Sushi vegetariano | fndds 58151230 | 93 1.8 17.65 1.47 | serving~180 piece=22 cup=132 | 0.56 | 0 prepared vegan gluten soy sesame
Salmon nigiri; nigiri | Nigiri de salmón; nigiri | Niguiri de salmão; niguiri | fndds 58151420 | 107 8.92 13.39 1.74 | serving=140 piece=35 cup=140 | 0.59 | 1 prepared pescatarian fish
Tuna nigiri | Nigiri de atún | Niguiri de atum | fndds 58151440 | 100 9.66 13.39 0.29 | serving=140 piece=35 cup=140 | 0.59 | 0 prepared pescatarian fish
Steamed dumplings; dumplings; dim sum | Dumplings al vapor | Dumpling no vapor | fndds 58112510 | 113 6.9 11.07 4.6 | serving~150 piece=25 cup=75 | 0.32 | 1 prepared meat gluten egg soy shellfish sesame
Potstickers; gyoza | Gyozas | Guioza | fndds 58111110 | 192 8.76 14.05 11.13 | serving~125 piece=25 cup=75 | 0.32 | 1 prepared meat gluten egg soy shellfish sesame
Spring roll | Rollito de primavera | Rolinho primavera | fndds 58110110 | 270 5.62 30.02 14.14 | piece=64 serving=100 | - | 1 prepared vegetarian gluten egg soy sesame
Egg roll | Rollito de primavera de carne; rollito de carne | Rolinho primavera de carne; rolinho de carne | fndds 58110130 | 272 7.58 27.02 14.7 | piece=64 serving=100 cup=125 | 0.53 | 0 prepared meat gluten egg soy sesame
Summer roll | Rollito vietnamita | Rolinho vietnamita | fndds 58110200 | 112 5.65 17.23 2.65 | piece~70 serving=100 cup=83 | 0.35 | 0 prepared meat peanut soy fish shellfish
Bao bun | Pan bao | Pão bao | fndds 58123110 | 273 11.17 39.78 7.58 | piece=100 serving=100 | - | 0 prepared meat gluten dairy soy sesame
Chicken pad thai; pad thai | Pad thai de pollo; pad thai | Pad thai de frango; pad thai | fndds 58137230 | 154 8.13 14.36 7.5 | serving=200 cup=200 | 0.85 | 1 prepared meat gluten egg peanut soy fish shellfish
Chicken lo mein; chow mein; lo mein; chicken chow mein; chicken noodles | Tallarines salteados con pollo; chow mein | Macarrão chinês com frango | fndds 58136160 | 130 9.15 16.15 3.15 | serving=200 cup=200 | 0.85 | 1 prepared meat gluten egg soy sesame
Vegetable lo mein | Tallarines salteados con verduras | Macarrão chinês com legumes | fndds 58136120 | 121 4.77 20.16 2.35 | serving=200 cup=200 | 0.85 | 0 prepared vegetarian gluten egg soy sesame
Beef stir-fry | Salteado de res; salteado de ternera; carne salteada con verduras; ~lomo saltado | Carne salteada com legumes | fndds 27416400 | 102 10.73 4.44 4.81 | serving~220 cup=162 | 0.68 | 1 prepared meat gluten soy shellfish sesame
Chicken stir-fry; stir fry; chicken chop suey | Salteado de pollo; chop suey de pollo; wok de pollo | Frango salteado com legumes; chop suey de frango | fndds 27446100 | 83 9.78 3.84 3.23 | serving=220 cup=220 | 0.93 | 1 prepared meat gluten soy shellfish sesame
Chinese beef with broccoli | Res estilo chino con brócoli; ternera china con brócoli | Carne com brócolis à chinesa | fndds 27415110 | 160 10.43 5.09 10.63 | serving=163 cup=217 | 0.92 | 1 prepared meat gluten soy shellfish sesame
Teriyaki chicken | Pollo teriyaki | Frango teriyaki | fndds 27145000 | 163 25.73 1.62 5.96 | serving=183 cup=244 | 1.03 | 1 prepared meat gluten soy sesame
Kung pao chicken | Pollo kung pao | Frango xadrez | fndds 27445220 | 129 9.76 6.87 6.98 | serving~200 cup=162 | 0.68 | 1 prepared meat gluten nuts peanut soy sesame
Orange chicken | Pollo a la naranja | Frango com laranja | fndds 27146350 | 262 14.46 22.46 12.68 | serving=189 cup=252 | 1.07 | 1 prepared meat gluten egg soy sesame
Sweet and sour chicken | Pollo agridulce | Frango agridoce | fndds 27146100 | 250 10.1 23.86 12.65 | serving=189 cup=252 | 1.07 | 1 prepared meat gluten egg soy
Sweet and sour pork | Cerdo agridulce | Porco agridoce | fndds 27120060 | 260 8.88 25.5 13.6 | serving=170 cup=226 | 0.96 | 0 prepared meat gluten egg soy
General Tso's chicken | Pollo General Tso | Frango General Tso | fndds 27445150 | 295 12.9 23.99 16.36 | serving=110 cup=146 | 0.62 | 0 prepared meat gluten egg soy sesame
Sesame chicken | Pollo con sésamo | Frango com gergelim | fndds 27146360 | 293 14.33 26.88 14.25 | serving=189 cup=252 | 1.07 | 0 prepared meat gluten egg soy sesame
Almond chicken | Pollo con almendras | Frango com amêndoas | fndds 27445250 | 195 15.66 4.46 13.16 | serving=181 cup=242 | 1.02 | 0 prepared meat gluten nuts soy
Bibimbap | Bibimbap | Bibimbap | fndds 58150100 | 76 5.5 8.11 2.44 | bowl~400 serving=121 cup=162 | 0.68 | 0 prepared meat gluten egg soy sesame
Vegetable tempura | Tempura de verduras | Tempurá de legumes | fndds 75440200 | 239 3.81 20.45 15.81 | serving=63 cup=63 | 0.27 | 0 prepared vegetarian gluten egg
Meatballs in sauce; meatballs | Albóndigas en salsa; albóndigas | Almôndegas ao molho; almôndegas | fndds 27160100 | 186 18.02 0.15 12.02 | serving~170 piece~40 cup=235 | 0.99 | 2 prepared meat gluten dairy egg
Meatloaf | Pastel de carne molida; pan de carne | Bolo de carne; rocambole de carne | fndds 27214100 | 199 17.48 7.2 10.72 | slice~100 serving=84 cup=140 | 0.59 | 1 prepared meat gluten dairy egg
Beef stew; stew | Estofado de carne; guiso de carne; estofado de ternera; carne guisada; guiso; estofado; guisado de res; ~birria | Ensopado de carne; picadinho; carne com legumes | fndds 27311410 | 107 8.76 6.29 5.07 | serving=255 cup=255 | 1.08 | 2 prepared meat gluten
Chicken stew; chicken casserole | Pollo guisado; guiso de pollo; estofado de pollo; ~ajiaco | Frango ensopado; frango ao molho | fndds 27341520 | 84 9.24 6.29 2.34 | serving=255 cup=255 | 1.08 | 2 prepared meat gluten
Pork stew | Guiso de cerdo; ~locro | Ensopado de porco | fndds 27221150 | 109 8.35 6.29 5.42 | serving=255 cup=255 | 1.08 | 0 prepared meat gluten
Lamb stew | Guiso de cordero; caldereta de cordero | Ensopado de cordeiro | fndds 27330210 | 117 8.19 6.29 6.39 | serving=255 cup=255 | 1.08 | 0 prepared meat gluten
Fish stew | Guiso de pescado | Peixe ensopado; peixada; caldeirada; ~moqueca; ~moqueca de peixe | fndds 27151070 | 46 7.63 2.75 0.42 | serving=255 cup=255 | 1.08 | 1 prepared pescatarian fish shellfish
Vegetable stew | Guiso de verduras | Ensopado de legumes | fndds 75439010 | 47 1.41 10.07 0.24 | serving=255 cup=255 | 1.08 | 1 prepared vegan gluten
Beans with meat | Frijoles con carne; frijoles charros; alubias con chorizo; ~fabada | Feijão com carne | fndds 41208100 | 184 10.7 20.56 6.88 | serving=130 cup=260 | 1.1 | 1 prepared meat
Chili con carne; chili; chilli | Chili con carne | Chili com carne | fndds 27111406 | 118 9.8 10.25 4.33 | serving=255 cup=255 | 1.08 | 1 prepared meat gluten
Vegetarian chili | Chili vegetariano | Chili vegetariano | fndds 41221020 | 119 6.28 18.89 2.42 | serving=255 cup=255 | 1.08 | 1 prepared vegan gluten soy
Shepherd's pie; cottage pie | Pastel de papa; pastel de carne y patata; ~pastel de choclo | Escondidinho de carne com batata; ~escondidinho | fndds 27311510 | 123 7.64 8.72 6.3 | serving=250 chunk=250 cup=200 | 0.85 | 1 prepared meat gluten dairy egg
Chicken pot pie; chicken pie | Tarta de pollo | Torta de frango | fndds 27347100 | 255 9.24 23.95 13.54 | serving~220 slice~130 cup=200 | 0.85 | 1 prepared meat gluten dairy egg
Beef pie; meat pie; steak pie | Tarta de carne | Torta de carne | fndds 27317010 | 271 8.92 23.95 15.37 | piece~220 serving=250 cup=200 | 0.85 | 0 prepared meat gluten dairy egg
Meat pastry; sausage roll | Hojaldre de carne | Folhado de carne; ~esfiha; ~esfiha de carne; ~esfirra | fndds 58124230 | 341 11.46 30.89 19.18 | piece~80 serving=100 | - | 1 prepared meat gluten dairy egg
Quiche Lorraine; quiche | Quiche Lorraine; quiche; tarta de jamón y queso | Quiche Lorraine; quiche | fndds 58125110 | 387 15.5 12.12 30.63 | slice~130 serving=113 cup=160 | 0.68 | 1 prepared meat gluten dairy egg
Spinach quiche | Tarta de espinacas; pascualina; tarta de verdura | Quiche de espinafre | fndds 58125120 | 299 10.29 11.68 23.51 | slice~130 serving=113 cup=160 | 0.68 | 1 prepared meat gluten dairy egg
Cheese quiche | Quiche de queso | Quiche de queijo | fndds 58125180 | 365 11.91 13.74 29.23 | slice~130 serving=113 cup=160 | 0.68 | 0 prepared meat gluten dairy egg
Spanakopita | Spanakopita | Spanakopita | fndds 58124250 | 212 8.27 10.35 15.15 | piece=120 serving=90 cup=120 | 0.51 | 0 prepared vegetarian gluten dairy egg
Meat-filled crêpe | Crepe de carne | Panqueca de carne; panqueca de frango | fndds 58120110 | 173 12.86 7.73 10.06 | piece~120 serving=155 | - | 1 prepared meat gluten dairy egg
Calzone | Calzone | Calzone | fndds 58108010 | 343 14.84 31.31 17.69 | piece~300 serving=106 | - | 0 prepared meat gluten dairy
Pierogi | Pierogi | Pierogi | fndds 58121610 | 195 5.26 29.64 6.14 | serving~150 piece~38 cup=80 | 0.34 | 0 prepared vegetarian gluten dairy egg
Chicken parmesan; chicken parm; chicken parmigiana | Milanesa de pollo a la napolitana; pollo a la parmesana | Frango à parmegiana; parmegiana de frango | fndds 27146300 | 174 16.25 8.3 8.34 | piece~200 serving=209 cup=209 | 0.88 | 1 prepared meat gluten dairy egg
Veal parmesan | Milanesa a la napolitana | Bife à parmegiana; filé à parmegiana; parmegiana | fndds 27135110 | 204 15.33 8.33 11.92 | piece~200 serving=157 cup=209 | 0.88 | 1 prepared meat gluten dairy egg
Chicken cordon bleu | Cordon bleu de pollo; ~san jacobo | Cordon bleu de frango | fndds 27146250 | 210 22.64 9.29 9.17 | piece~200 serving=140 cup=140 | 0.59 | 0 prepared meat gluten dairy egg
Chicken Kiev | Pollo Kiev | Frango à Kiev | fndds 27146400 | 280 21.31 5.45 19.21 | piece~200 serving=258 | - | 0 prepared meat gluten dairy egg
Barbecue chicken; bbq chicken | Pollo con salsa barbacoa | Frango ao barbecue | fndds 27146011 | 167 19 12.23 4.64 | serving~150 cup=240 | 1.01 | 1 prepared meat gluten soy
Chicken cacciatore | Pollo a la cazadora | Frango à caçadora | fndds 27141000 | 174 13.19 6.92 10.62 | serving=244 cup=244 | 1.03 | 0 prepared meat gluten
Chicken fricassee | Fricasé de pollo | Fricassê de frango | fndds 27142100 | 121 10.68 3.54 7.16 | serving=244 cup=244 | 1.03 | 1 prepared meat gluten dairy
Chicken in mushroom sauce | Pollo en salsa de champiñones | Frango ao molho de cogumelos | fndds 27144000 | 136 19.29 1.84 5.7 | serving=256 cup=256 | 1.08 | 0 prepared meat gluten dairy
Chicken skewer; chicken kebab | Brocheta de pollo | Espetinho de frango | fndds 27440130 | 104 13.04 5.06 3.69 | piece~120 serving=154 cup=154 | 0.65 | 1 prepared meat soy
Beef skewer; shish kebab | Brocheta de carne | Espetinho de carne; espetinho | fndds 27410250 | 122 14.8 5.06 4.88 | piece~120 serving=115 cup=154 | 0.65 | 1 prepared meat soy
Beef bourguignon | Res al vino tinto; ternera al vino tinto | Carne ao vinho tinto | fndds 27111200 | 148 18.48 4.19 6 | serving=183 cup=244 | 1.03 | 0 prepared meat gluten dairy
Steak tartare | Tartar de res; tartar de ternera | Steak tartare | fndds 27116400 | 216 17.45 0.34 15.6 | serving=169 cup=225 | 0.95 | 0 prepared meat egg fish
Jambalaya | Jambalaya | Jambalaya | fndds 27363100 | 161 13.76 8.65 7.97 | serving=305 cup=244 | 1.03 | 0 prepared meat gluten shellfish
Crab cake | Pastelito de cangrejo | Bolinho de siri | fndds 27250040 | 214 14.4 4.48 14.97 | piece~60 serving=85 | - | 0 prepared pescatarian gluten dairy egg fish shellfish
Fish cake | Tortita de pescado | Bolinho de peixe; ~bolinho de bacalhau | fndds 27250050 | 212 13.63 10.4 12.64 | piece~60 serving=85 | - | 1 prepared pescatarian gluten dairy egg fish
Stuffed pepper | Pimiento relleno | Pimentão recheado | fndds 58162110 | 178 7.83 9.93 11.66 | piece~200 serving=99 cup=198 | 0.84 | 1 prepared meat gluten dairy egg
Stuffed grape leaves; dolma | Hojas de parra rellenas | Charuto de folha de uva | fndds 58161510 | 168 2.28 13.88 11.95 | serving~100 piece~25 | - | 0 prepared vegan nuts
Eggplant parmesan | Berenjenas a la parmesana | Berinjela à parmegiana | fndds 75412060 | 155 7.02 8.96 10.5 | serving~200 cup=198 | 0.84 | 0 prepared meat gluten dairy egg
Eggplant and meat casserole; ~moussaka | Pastel de berenjena y carne; ~musaka | Berinjela de forno com carne | fndds 77316600 | 96 7.11 4.67 5.53 | serving~250 cup=203 | 0.86 | 0 prepared meat gluten dairy egg
Fried eggplant | Berenjenas fritas | Berinjela empanada | fndds 75412010 | 218 3.66 22.33 12.82 | serving=110 cup=220 | 0.93 | 0 prepared vegetarian gluten dairy egg
Creamed spinach | Espinacas a la crema | Creme de espinafre | fndds 72125230 | 90 2.39 6.11 6.09 | serving=100 cup=200 | 0.85 | 0 prepared vegetarian gluten dairy
Creamed corn | Maíz a la crema | Creme de milho | fndds 75216153 | 72 1.74 18.13 0.42 | serving=125 cup=250 | 1.06 | 0 prepared vegetarian dairy
Mashed potatoes; mash | Puré de papas; puré de patatas; puré | Purê de batata; purê | fndds 71501010 | 114 2.15 17.6 4.07 | serving~200 heaped~40 cup=250 | 1.06 | 2 prepared vegetarian dairy
Roast potatoes; roasted potatoes | Papas al horno; patatas al horno; patatas panaderas | Batata ao forno; batata corada | fndds 71104070 | 131 2.37 20.07 4.87 | serving~150 cup=160 | 0.68 | 2 prepared vegan
Potato gratin; scalloped potatoes | Papas gratinadas; patatas gratinadas | Batata gratinada | fndds 71305015 | 168 7.13 13.51 9.63 | serving=125 cup=250 | 1.06 | 1 prepared vegetarian gluten dairy
Mashed sweet potato | Puré de batata; puré de camote | Purê de batata-doce | fndds 73409000 | 99 1.89 17.22 2.56 | serving=125 cup=250 | 1.06 | 0 prepared vegetarian dairy egg nuts
Potato pancake; latke | Tortita de papa | Panqueca de batata | fndds 71701000 | 196 4.47 20.64 10.8 | piece~40 serving=70 | - | 0 prepared vegetarian gluten egg
Stuffing | Relleno de pan | Recheio de pão | fndds 51182010 | 177 3.14 21.71 8.51 | serving=100 cup=200 | 0.85 | 0 prepared meat gluten dairy egg
Cheese fondue | Fondue de queso | Fondue de queijo | fndds 14630100 | 276 19.32 1.95 21.2 | serving=52 cup~208 tbsp=13 | 0.88 | 0 prepared meat gluten dairy
Chicken curry with rice | Pollo al curry con arroz | Frango ao curry com arroz | fndds 27146155 | 116 4.96 15.12 4 | plate~400 serving=200 cup=200 | 0.85 | 1 prepared meat gluten dairy nuts
Vegetable pad thai | Pad thai de verduras | Pad thai de legumes | fndds 58137220 | 165 5.79 16.34 9.2 | serving=200 cup=200 | 0.85 | 0 prepared pescatarian gluten egg peanut soy fish shellfish
Shrimp scampi | Camarones a la mantequilla | Camarão na manteiga | fndds 27150230 | 192 15.41 2.27 12.98 | serving=125 cup=250 | 1.06 | 0 prepared pescatarian gluten dairy shellfish
Fish in tomato sauce | Pescado en salsa de tomate | Peixe ao molho de tomate | fndds 27150310 | 80 16.28 1.59 0.69 | serving~200 cup=222 | 0.94 | 0 prepared pescatarian gluten fish
Swedish meatballs | Albóndigas suecas | Almôndegas suecas | fndds 27113300 | 170 12.48 6.29 10.3 | serving=186 cup=246 | 1.04 | 0 prepared meat gluten dairy egg
Lamb skewer; lamb kebab | Brocheta de cordero | Espetinho de cordeiro | fndds 27430610 | 162 12.02 5.06 10.28 | piece~120 serving=115 cup=154 | 0.65 | 0 prepared meat soy
Pork skewer | Brocheta de cerdo | Espetinho de porco | fndds 27420520 | 124 13.87 5.06 5.17 | piece~120 serving=115 cup=154 | 0.65 | 0 prepared meat soy
Fried seitan | Seitán frito | Seitan frito | fndds 59003000 | 359 12.8 61.25 7.23 | serving~85 cup=146 | 0.62 | 0 prepared vegan gluten soy
`;
