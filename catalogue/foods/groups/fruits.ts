export const fruits = `
Banana | Plátano; banana; banano; guineo; cambur | Banana | sr28 09040 | 89 1.09 22.84 0.33 | medium=118 cup=150 small=101 large=136 | 0.63 | 3 produce vegan
Apple; red apple | Manzana; manzana roja | Maçã | sr28 09003 | 52 0.26 13.81 0.17 | medium=182 slice~15 cup=125 small=149 large=223 | 0.53 | 3 produce vegan
Orange | Naranja | Laranja | sr28 09200 | 47 0.94 11.75 0.12 | medium=131 slice~13 cup=180 small=96 large=184 | 0.76 | 3 produce vegan
Strawberries | Fresas; frutillas; fresones | Morango | sr28 09316 | 32 0.67 7.68 0.3 | cup=152 piece=12 small=7 large=18 | 0.7 | 3 produce vegan
Avocado | Aguacate; palta | Avocado; abacate hass | sr28 09037 | 160 2 8.53 14.66 | serving~70 medium~140 slice~15 heaped~30 cup=150 | 0.63 | 3 produce vegan
Brazilian avocado | Aguacate brasileño | Abacate | taco 163 | 96 1.2 6 8.4 | serving~100 medium~430 heaped~45 slice~50 | - | 2 produce vegan
Blueberries | Arándanos; moras azules | Mirtilo; blueberry | sr28 09050 | 57 0.74 14.49 0.33 | serving~75 piece~1.4 handful~40 cup=148 | 0.63 | 2 produce vegan
Grapes; red grapes; green grapes | Uvas | Uva | sr28 09132 | 69 0.72 18.1 0.16 | cup=151 piece=4.9 serving~150 bunch~170 | 0.64 | 2 produce vegan
Pear | Pera | Pera | sr28 09252 | 57 0.36 15.23 0.14 | medium=178 cup=161 small=148 large=230 | 0.68 | 2 produce vegan
Peach | Durazno; melocotón | Pêssego | sr28 09236 | 39 0.91 9.54 0.25 | medium=150 cup=154 small=130 large=175 | 0.65 | 2 produce vegan
Tangerine; mandarin; satsuma | Mandarina | Tangerina; mexerica; bergamota; poncã | sr28 09218 | 53 0.81 13.34 0.31 | medium=88 cup=195 small=76 large=120 | 0.82 | 2 produce vegan
Kiwi; kiwi fruit | Kiwi | Kiwi | sr28 09148 | 61 1.14 14.66 0.52 | piece=69 cup=180 | 0.76 | 2 produce vegan
Mango | Mango | Manga | sr28 09176 | 60 0.82 14.98 0.38 | cup=165 medium~200 slice~40 | 0.7 | 2 produce vegan
Pineapple | Piña; ananá | Abacaxi; ananás | sr28 09266 | 50 0.54 13.12 0.12 | slice=84 medium=905 cup=165 | 0.7 | 2 produce vegan
Watermelon | Sandía; patilla | Melancia | sr28 09326 | 30 0.61 7.55 0.15 | slice=286 cup=152 | 0.64 | 2 produce vegan
Cantaloupe; melon | Melón cantalupo | Melão cantalupo | sr28 09181 | 34 0.84 8.16 0.19 | slice~100 medium=552 cup=160 | 0.68 | 2 produce vegan
Honeydew melon; honeydew | Melón | Melão | sr28 09184 | 36 0.54 9.09 0.14 | slice=125 medium=1000 cup=170 | 0.72 | 2 produce vegan
Papaya | Papaya; lechosa; fruta bomba | Mamão; mamão papaia; papaia | sr28 09226 | 43 0.47 10.82 0.26 | cup=145 slice~150 medium~300 | 0.61 | 2 produce vegan
Formosa papaya | Papaya formosa | Mamão formosa | taco 225 | 45 0.8 11.6 0.1 | slice~170 | - | 1 produce vegan
Raspberries | Frambuesas | Framboesa | sr28 09302 | 52 1.2 11.94 0.65 | serving~62 piece=1.9 handful~40 cup=123 | 0.52 | 2 produce vegan
Blackberries | Moras; zarzamoras | Amora | sr28 09042 | 43 1.39 9.61 0.49 | serving~72 piece~5 cup=144 | 0.61 | 1 produce vegan
Mixed berries; berries; frozen berries | Frutos rojos; frutos del bosque; frutas rojas | Frutas vermelhas; frutos vermelhos | fndds 63200100 | 44 0.66 9.94 0.25 | serving=75 handful~40 cup=150 | 0.63 | 2 produce vegan
Cherries | Cerezas | Cereja | sr28 09070 | 63 1.06 16.01 0.2 | cup=138 piece=8.2 | 0.65 | 2 produce vegan
Plum | Ciruela | Ameixa | sr28 09279 | 46 0.7 11.42 0.28 | piece=66 cup=165 | 0.7 | 2 produce vegan
Nectarine | Nectarina; pelón | Nectarina | sr28 09191 | 44 1.06 10.55 0.32 | medium=142 cup=143 small=129 large=156 | 0.6 | 1 produce vegan
Apricot | Albaricoque; damasco; chabacano | Damasco fresco; alperce | sr28 09021 | 48 1.4 11.12 0.39 | piece=35 cup=165 | 0.7 | 1 produce vegan
Clementine | Clementina | Clementina | sr28 09433 | 47 0.85 12.02 0.15 | piece=74 | - | 1 produce vegan
Grapefruit | Pomelo; toronja | Toranja | sr28 09112 | 42 0.77 10.66 0.14 | serving~123 medium=246 cup=230 | 0.97 | 1 produce vegan
Lemon | Limón; limón amarillo | Limão-siciliano | sr28 09150 | 29 1.1 9.32 0.3 | piece=58 slice=7 splash~10 cup=212 | 0.9 | 1 produce vegan
Lime | Lima; limón verde | Limão; limão taiti | sr28 09159 | 30 0.7 10.54 0.2 | piece=67 splash~10 | - | 1 produce vegan
Green apple; granny smith | Manzana verde | Maçã verde | sr28 09502 | 58 0.44 13.61 0.19 | medium=167 cup=109 small=144 large=206 | 0.46 | 1 produce vegan
Prata banana | Banana prata | Banana-prata | taco 182 | 98 1.3 26 0.1 | medium~70 | - | 2 produce vegan
Nanica banana | Banana nanica | Banana-nanica; banana d'água; banana caturra | taco 179 | 92 1.4 23.8 0.1 | medium~100 | - | 1 produce vegan
Apple banana | Plátano manzano | Banana-maçã | taco 178 | 87 1.8 22.3 0.1 | medium~65 | - | 0 produce vegan
Raw plantain | Plátano macho crudo | Banana-da-terra crua | sr28 09277 | 122 1.3 31.89 0.37 | medium=179 cup=148 | 0.63 | 1 produce vegan
Cooked plantain | Plátano macho cocido; plátano verde; plátano cocido | Banana-da-terra cozida | sr28 09278 | 116 0.79 31.15 0.18 | serving~120 medium~180 cup=154 | 0.65 | 2 produce vegan
Fried sweet plantain; fried plantain; maduros | Plátano maduro frito; plátano frito; tajadas; maduros | Banana-da-terra frita; banana frita | sr28 09447 | 236 1.42 40.77 7.51 | serving~100 slice~20 cup=169 | 0.71 | 1 produce vegan
Tostones | Tostones; patacones | Patacones | sr28 09446 | 309 1.5 49.17 11.81 | serving~90 piece~30 cup=118 | 0.5 | 1 produce vegan
Fig | Higo; breva | Figo | sr28 09089 | 74 0.75 19.18 0.3 | medium=50 small=40 large=64 | - | 1 produce vegan
Pomegranate; pomegranate seeds | Granada | Romã | sr28 09286 | 83 1.67 18.7 1.17 | serving~87 medium~160 cup=174 | 0.74 | 1 produce vegan
Persimmon | Caqui; persimón | Caqui; dióspiro | sr28 09263 | 70 0.58 18.59 0.19 | piece=168 | - | 1 produce vegan
Guava | Guayaba | Goiaba | sr28 09139 | 68 2.55 14.32 0.95 | piece~90 cup=165 | 0.7 | 1 produce vegan
Passion fruit | Maracuyá; parchita; fruta de la pasión | Maracujá | sr28 09231 | 97 2.2 23.38 0.7 | piece=18 cup=236 | 1 | 1 produce vegan
Dragon fruit | Pitahaya | Pitaia; pitaya | fndds 63116010 | 68 0.68 16.24 0.21 | piece~200 cup=180 | 0.76 | 0 produce vegan
Lychees | Lichis | Lichia | sr28 09164 | 66 0.83 16.53 0.44 | serving~100 piece=9.6 cup=190 | 0.8 | 0 produce vegan
Cherimoya | Chirimoya | Cherimoia | sr28 09062 | 75 1.57 17.71 0.68 | piece=235 cup=160 | 0.68 | 1 produce vegan
Sugar apple | Anón; anona | Fruta-do-conde; pinha | sr28 09321 | 94 2.06 23.64 0.29 | piece=155 cup=250 | 1.06 | 0 produce vegan
Soursop | Guanábana | Graviola | sr28 09315 | 66 1 16.84 0.3 | cup=225 | 0.95 | 0 produce vegan
Prickly pear | Tuna; higo chumbo | Figo-da-índia | sr28 09287 | 41 0.73 9.57 0.51 | piece=103 cup=149 | 0.63 | 1 produce vegan
Mamey sapote | Mamey | Mamei | sr28 09314 | 124 1.45 32.1 0.46 | cup=175 | 0.74 | 0 produce vegan
Sapodilla | Chicozapote; zapote | Sapoti | sr28 09313 | 83 0.44 19.96 1.1 | piece=170 cup=241 | 1.02 | 0 produce vegan
Loquat | Níspero | Nêspera | sr28 09174 | 47 0.43 12.14 0.2 | medium=16 cup=149 small=13.6 large=20 | 0.63 | 0 produce vegan
Star fruit | Carambola | Carambola | sr28 09060 | 31 1.04 6.73 0.33 | medium=91 cup=132 small=70 large=124 | 0.56 | 0 produce vegan
Jackfruit | Yaca | Jaca | sr28 09144 | 95 1.72 23.25 0.64 | cup=165 | 0.7 | 0 produce vegan
Quince | Membrillo fresco | Marmelo | sr28 09296 | 57 0.4 15.3 0.1 | piece=92 | - | 0 produce vegan
Tamarind | Tamarindo | Tamarindo | sr28 09322 | 239 2.8 62.5 0.6 | serving~30 cup=120 | 0.51 | 0 produce vegan
Goldenberries; physalis | Uchuvas; aguaymanto | Fisális | sr28 09138 | 53 1.9 11.2 0.7 | serving~70 piece~5 cup=140 | 0.59 | 0 produce vegan
Cranberries | Arándanos rojos | Cranberry fresco | sr28 09078 | 46 0.46 11.97 0.13 | serving~50 cup=110 | 0.46 | 0 produce vegan
Redcurrants | Grosellas | Groselha | sr28 09084 | 56 1.4 13.8 0.2 | serving~56 cup=112 | 0.47 | 0 produce vegan
Kumquat | Quinoto | Kinkan | sr28 09149 | 71 1.88 15.9 0.86 | piece=19 | - | 0 produce vegan
Acerola | Acerola | Acerola | taco 169 | 33 0.9 8 0.2 | serving~60 piece~5 | - | 1 produce vegan
Cashew apple | Fruta del marañón | Caju | taco 186 | 43 1 10.3 0.3 | piece~90 | - | 1 produce vegan
Jabuticaba | Jabuticaba | Jabuticaba | taco 203 | 58 0.6 15.3 0.1 | serving~100 piece~5 | - | 1 produce vegan
Surinam cherry | Pitanga | Pitanga | taco 247 | 41 0.9 10.2 0.2 | serving~60 piece~7 | - | 0 produce vegan
Cupuaçu | Copoazú | Cupuaçu | taco 192 | 49 1.2 10.4 1 | serving~100 | - | 0 produce vegan
Red mombin | Jocote | Seriguela; ciriguela | taco 191 | 76 1.4 18.9 0.4 | serving~60 piece~10 | - | 0 produce vegan
Pequi | Pequi | Pequi | taco 241 | 205 2.3 13 18 | piece~15 | - | 0 produce vegan
Umbu | Umbú | Umbu | taco 254 | 37 0.8 9.4 0 | serving~60 piece~15 | - | 0 produce vegan
Unsweetened açaí pulp | Pulpa de açaí | Polpa de açaí; açaí puro | taco 168 | 58 0.8 6.2 3.9 | packet~100 cup~240 | 1.01 | 1 produce vegan
Sweetened açaí; açaí; açaí bowl | Açaí con guaraná; açaí | Açaí com xarope de guaraná; açaí | taco 167 | 110 0.7 21.5 3.7 | bowl~300 glass~300 cup~240 | 1.01 | 2 produce vegan
Fruit | Fruta | Fruta | fndds 63100100 | 68 0.68 16.24 0.21 | serving=150 piece=150 cup=150 | 0.63 | 1 produce vegan
Fruit salad; mixed fruit | Ensalada de frutas; macedonia; fruta picada | Salada de frutas | fndds 63311050 | 56 0.71 13.48 0.19 | cup=150 | 0.63 | 2 produce vegan
Applesauce; apple sauce | Compota de manzana; puré de manzana | Purê de maçã | fndds 63101120 | 52 0.27 12.26 0.16 | pot=113 cup=245 | 1.04 | 1 pantry vegan
Baked apple | Manzana asada | Maçã assada | fndds 63101310 | 113 0.32 22.7 3.08 | piece~170 cup=190 | 0.8 | 0 pantry vegetarian dairy
Peaches in syrup; canned peaches | Durazno en almíbar; melocotón en almíbar | Pêssego em calda | fndds 63135140 | 54 0.4 13.59 0.08 | serving=125 cup=250 slice=20 | 1.06 | 1 pantry vegan
Canned pineapple | Piña en su jugo; piña en lata | Abacaxi em lata | fndds 63141170 | 48 0.44 12.22 0.12 | serving~125 slice~50 cup=245 | 1.04 | 0 pantry vegan
Fruit cocktail | Cóctel de frutas en lata | Coquetel de frutas em lata | fndds 63311110 | 55 0.41 14.1 0.08 | serving=125 cup=250 | 1.06 | 0 pantry vegan
Raisins; sultanas | Pasas; uvas pasas; pasas de uva | Uva-passa; passas | sr28 09298 | 299 3.07 79.18 0.46 | handful~30 cup=165 | 0.7 | 2 pantry vegan
Dates | Dátiles | Tâmara | sr28 09087 | 282 2.45 75.03 0.39 | serving~28 piece=7.1 cup=147 | 0.62 | 2 pantry vegan
Medjool date | Dátil medjool | Tâmara medjool | sr28 09421 | 277 1.81 74.97 0.15 | piece=24 | - | 1 pantry vegan
Prunes | Ciruelas pasas | Ameixa seca | sr28 09291 | 240 2.18 63.88 0.38 | serving~38 piece=9.5 cup=174 | 0.74 | 1 pantry vegan
Dried apricots | Orejones; albaricoques secos | Damasco seco; damasco | sr28 09032 | 241 3.39 62.64 0.51 | handful~30 piece~7 cup=130 | 0.55 | 1 pantry vegan
Dried figs | Higos secos | Figo seco | sr28 09094 | 249 3.3 63.87 0.93 | serving~34 piece=8.4 cup=149 | 0.63 | 1 pantry vegan
Dried cranberries; craisins | Arándanos deshidratados; arándanos secos | Cranberry desidratado; cranberry | sr28 09079 | 308 0.17 82.8 1.09 | handful~30 cup=160 | 0.68 | 1 pantry vegan
Dried mango | Mango deshidratado | Manga desidratada | sr28 09178 | 319 2.45 78.58 1.18 | handful~30 | - | 0 pantry vegan
Dried apple | Manzana deshidratada | Maçã desidratada | sr28 09011 | 243 0.93 65.89 0.32 | handful~30 cup=86 | 0.36 | 0 pantry vegan
Goji berries | Bayas de goji | Goji berry | sr28 09110 | 349 14.26 77.06 0.39 | tbsp=5.6 | 0.38 | 0 pantry vegan
Dried fruit | Fruta deshidratada | Frutas secas | fndds 62101050 | 298 2.28 78.62 0.62 | handful~30 cup=160 | 0.68 | 1 pantry vegan
Banana chips | Chips de banana | Chips de banana | fndds 62107200 | 519 2.3 58.4 33.6 | handful~30 cup=72 slice=2 | 0.3 | 0 pantry vegan nuts
Peeled apple | Manzana pelada | Maçã sem casca | sr28 09004 | 48 0.27 12.76 0.13 | medium=161 cup=110 small=132 large=216 | 0.46 | 0 produce vegan
Asian pear | Pera asiática | Pera asiática | sr28 09340 | 42 0.5 10.65 0.23 | piece=122 | - | 0 produce vegan
Mulberries | Moras de árbol | Amora de árvore | sr28 09190 | 43 1.44 9.8 0.39 | serving~70 cup=140 | 0.59 | 0 produce vegan
Pomelo | Pomelo chino | Pomelo | sr28 09295 | 38 0.76 9.62 0.04 | cup=190 | 0.8 | 0 produce vegan
Feijoa | Feijoa | Goiaba-serrana | sr28 09334 | 61 0.71 15.21 0.42 | piece=42 cup=205 | 0.87 | 0 produce vegan
Breadfruit | Fruta de pan | Fruta-pão | sr28 09059 | 103 1.07 27.12 0.23 | serving~110 cup=220 | 0.93 | 0 produce vegan
Sweet lima orange | Naranja lima | Laranja-lima | taco 212 | 46 1.1 11.5 0.1 | medium~110 | - | 0 produce vegan
Baby banana | Plátano dominico | Banana-ouro | taco 180 | 112 1.5 29.3 0.2 | medium~40 | - | 0 produce vegan
Atemoya | Atemoya | Atemoia | taco 174 | 97 1 25.3 0.3 | piece~200 | - | 0 produce vegan
June plum | Jobo de la India | Cajá-manga | taco 184 | 46 1.3 11.4 0 | piece~75 | - | 0 produce vegan
Peach palm fruit | Chontaduro; pejibaye | Pupunha | taco 596 | 219 2.5 29.6 12.8 | serving~75 piece~25 | - | 0 produce vegan
`;
