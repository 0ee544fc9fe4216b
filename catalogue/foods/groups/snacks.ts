export const snacks = `
Cookie; biscuit | Galleta; galletita | Biscoito; bolacha | fndds 53201000 | 492 5.1 65.36 24.72 | cookie~15 | - | 2 snacks vegetarian gluten dairy egg nuts peanut soy
Chocolate chip cookie | Galleta con chispas de chocolate; cookie | Cookie com gotas de chocolate; cookie | fndds 53206000 | 492 5.1 65.36 24.72 | cookie=16 cup=81 | 0.34 | 2 snacks vegetarian gluten dairy egg nuts soy
Marie biscuit; rich tea biscuit | Galleta María | Biscoito Maria; bolacha Maria | fndds 53241510 | 406 7.05 70.54 10.58 | serving~28 cookie=7 | - | 2 snacks vegetarian gluten dairy egg soy
Cornstarch biscuit | Galleta de maicena | Biscoito de maisena; bolacha de maisena; biscoito maizena | taco 8 | 443 8.1 75.2 12 | serving~30 cookie~5 | - | 1 snacks vegetarian gluten dairy soy
Chocolate sandwich cookie; oreo | Galleta rellena de chocolate; oreo; galleta oreo | Biscoito tipo Oreo; oreo | fndds 53209015 | 464 5.21 71 19.14 | serving~34 cookie~11.3 | - | 1 snacks vegetarian gluten dairy soy
Brazilian filled biscuit | Galleta rellena | Biscoito recheado; bolacha recheada | taco 9 | 472 6.4 70.5 19.6 | serving~39 cookie~13 packet~130 | - | 1 snacks vegetarian gluten dairy soy
Oatmeal cookie | Galleta de avena | Biscoito de aveia | fndds 53233000 | 450 6.2 68.7 18.1 | cookie=20 small=20 large=45 | - | 1 snacks vegetarian gluten dairy egg nuts
Chocolate cookie; chocolate biscuit | Galleta de chocolate | Biscoito de chocolate | fndds 53207000 | 433 6.6 72.7 14.2 | cookie~15 | - | 1 snacks vegetarian gluten dairy egg soy
Shortbread; butter cookie | Galleta de mantequilla | Biscoito amanteigado | fndds 53239000 | 514 5.37 63.78 26.22 | cookie~12 | - | 1 snacks vegetarian gluten dairy egg
Peanut butter cookie | Galleta de maní; galleta de cacahuete | Biscoito de amendoim | fndds 53234000 | 473 8.92 58.15 23.82 | cookie=20 small=20 large=45 | - | 0 snacks vegetarian gluten dairy egg peanut
High-fibre biscuit; high-fiber biscuit; ~digestive; ~digestive biscuit | Galleta integral; ~galleta digestive | Biscoito integral; bolacha integral | fndds 53231400 | 464 9.8 66.7 17.6 | cookie~12 | - | 1 snacks vegetarian gluten dairy egg soy
Ginger biscuit; gingersnap | Galleta de jengibre | Biscoito de gengibre | fndds 53223000 | 416 5.6 76.9 9.8 | cookie~7 | - | 0 snacks vegetarian gluten dairy egg
Coconut cookie | Galleta de coco | Biscoito de coco; rosquinha de coco | fndds 53215500 | 460 3.02 61.22 22.55 | cookie~12 | - | 0 snacks vegetarian gluten dairy egg nuts
Wafer | Barquillo; oblea | Wafer; biscoito wafer; ~bis | fndds 53242000 | 502 3.84 70.64 23.24 | serving~30 cookie=9 small=4 large=9 | - | 1 snacks vegetarian gluten dairy soy
Ladyfinger | Bizcocho de soletilla; vainilla | Biscoito champanhe | fndds 53224000 | 365 10.6 59.7 9.1 | cookie~11 | - | 0 snacks vegetarian gluten egg
Meringue | Merengue | Suspiro | fndds 53228000 | 350 5.66 81.3 0.26 | piece=5 | - | 0 snacks vegetarian egg
Biscotti | Biscotti | Biscotti | fndds 53203500 | 373 7.63 66.99 8.38 | cookie~25 | - | 0 snacks vegetarian gluten dairy egg nuts
Graham cracker | Galleta graham | Biscoito graham | fndds 54102010 | 430 6.69 77.66 10.6 | cookie~14 cup=85 | 0.36 | 0 snacks vegetarian gluten soy
Breakfast biscuit; belvita | Galleta de desayuno | Biscoito matinal | fndds 54103000 | 427 7.12 70.99 15.07 | cookie~12.5 | - | 0 snacks vegetarian gluten dairy soy
Toaster pastry; pop tart | Tartaleta tipo Pop-Tart | Tortinha tipo Pop-Tart | fndds 53530000 | 385 4.01 71.83 9.02 | piece~52 | - | 0 snacks meat gluten dairy soy
Crackers | Galletas saladas; crackers | Biscoito salgado; bolacha salgada | fndds 54001000 | 510 6.64 61.3 26.43 | serving~30 piece~4 cup=50 | 0.21 | 2 snacks vegetarian gluten dairy soy sesame
Cream crackers | Galletas de agua; galletitas de agua | Biscoito cream cracker; cream cracker; bolacha de água e sal; biscoito de água e sal; ~club social | taco 13 | 432 10.1 68.7 14.4 | serving~30 piece~6 | - | 2 snacks vegetarian gluten dairy soy
Saltines; soda crackers | Galletas de soda | Biscoito saltine | fndds 54325000 | 418 9.46 74.05 8.64 | serving~15 piece=3 cup=50 | 0.21 | 1 snacks vegan gluten soy
Whole wheat crackers | Galletas saladas integrales | Cracker integral | fndds 54338000 | 441 8.94 70.14 15.26 | serving~30 piece~4 cup=50 | 0.21 | 1 snacks vegetarian gluten dairy soy
Crispbread; ryvita | Pan crujiente de centeno | Pão sueco | fndds 54305010 | 366 7.9 82.2 1.3 | piece=10 | - | 1 snacks vegan gluten sesame
Cheese crackers; goldfish; cheez its | Galletas de queso | Biscoito de queijo | fndds 54304000 | 489 10.93 59.42 22.74 | serving~30 cup=50 | 0.21 | 0 snacks vegetarian gluten dairy soy
Rice cake | Galleta de arroz; tortita de arroz | Biscoito de arroz; bolacha de arroz | fndds 54318500 | 392 7.1 81.1 4.3 | piece~9 cup=30 | 0.13 | 2 snacks vegan
Puffed corn cake | Galleta de maíz inflado; tortita de maíz | Biscoito de milho | fndds 54319020 | 384 9.7 80.1 3.1 | piece~9 | - | 1 snacks vegan
Rice crackers | Crackers de arroz | Cracker de arroz | fndds 54319000 | 416 10 82.64 5 | serving~30 cup=40 | 0.17 | 0 snacks vegan soy sesame
Tapioca puffs | Rosquitas de almidón de yuca | Biscoito de polvilho | taco 99 | 438 1.3 80.5 12.2 | serving~30 piece~3 packet~100 | - | 1 snacks vegetarian dairy egg
Potato chips; chips; crisps | Papas fritas de bolsa; patatas de bolsa; papitas; chips; patatas fritas de bolsa; patatas fritas; papas fritas | Batata chips; batatinha | fndds 71200100 | 532 6.39 53.83 33.98 | serving~30 packet~40 handful~20 cup=25 | 0.11 | 2 snacks vegan
Flavoured potato chips; flavored potato chips; salt and vinegar chips; salt and vinegar crisps; cheese and onion crisps; sour cream and onion chips; bbq chips | Papas fritas de sabores | Batata chips com sabor | fndds 71200140 | 487 6.51 55.92 31.06 | serving~30 packet~40 handful~20 cup=25 | 0.11 | 0 snacks vegetarian gluten dairy
Stacked potato chips; pringles | Papas fritas de tubo; pringles | Batata de tubo; pringles | fndds 71200300 | 543 4.61 55.21 35.17 | serving~30 packet~40 handful=20 cup=25 | 0.11 | 0 snacks vegan gluten
Potato sticks | Papas paja; patatas paja; papas pay | Batata palha | fndds 71205020 | 522 6.7 53.3 34.4 | serving~25 heaped~10 packet~40 handful~20 cup=38 | 0.16 | 1 snacks vegan
Tortilla chips; corn chips | Totopos; nachos | Chips de tortilha; nachos | fndds 54401075 | 472 7.1 67.78 20.68 | serving=30 packet~40 handful=20 cup=30 | 0.13 | 2 snacks vegan
Nacho cheese chips; doritos | Totopos sabor queso; doritos | Chips de milho sabor queijo; doritos | fndds 54401110 | 519 7.36 60.81 27.42 | serving=30 packet~40 handful=20 cup=30 | 0.13 | 1 snacks meat gluten dairy
Cheese puffs; cheetos | Inflados de queso; gusanitos; cheetos; chizitos | Salgadinho de milho; salgadinho; cheetos | fndds 54401055 | 567 5.46 54.54 36.54 | serving~30 packet~40 handful=20 cup=35 | 0.15 | 1 snacks meat gluten dairy
Plantain chips | Chips de plátano; platanitos; chifles | Chips de banana-da-terra | fndds 71905410 | 531 2.28 63.84 29.59 | serving~30 packet~40 handful~20 cup=38 | 0.16 | 1 snacks vegan
Sweet potato chips | Chips de batata | Chips de batata-doce | fndds 73410210 | 529 2.92 56.54 32.19 | serving~30 packet~40 handful~20 cup=25 | 0.11 | 0 snacks vegan
Vegetable chips | Chips de verduras | Chips de legumes | fndds 71220000 | 495 4.72 59.2 26.56 | serving=30 packet~40 handful=20 cup=30 | 0.13 | 0 snacks vegan
Pita chips | Chips de pita | Chips de pão sírio | fndds 54402700 | 457 11.79 68.26 15.2 | serving~30 packet~40 handful=20 cup=60 | 0.25 | 0 snacks vegan gluten
Pretzels | Pretzels | Pretzels | fndds 54408016 | 384 10.04 80.39 2.93 | serving~30 packet=40 handful~20 cup=40 | 0.17 | 1 snacks vegan gluten
Corn nuts | Maíz tostado; kikos; cancha | Milho torrado | fndds 54401011 | 446 8.5 71.86 15.64 | serving~30 packet~40 handful~20 cup=95 | 0.4 | 0 snacks vegan
Pork rinds | Chicharrón; cortezas de cerdo | Pururuca | fndds 22709010 | 544 61.3 0 31.3 | serving=30 packet~40 handful~20 cup=30 | 0.13 | 1 snacks meat
Wasabi peas | Guisantes con wasabi | Ervilha com wasabi | fndds 41304000 | 432 14.11 62.2 14.11 | serving=30 packet~40 handful~20 cup=120 | 0.51 | 0 snacks vegan gluten soy
Popcorn | Palomitas; palomitas de maíz; pochoclo; cotufas; crispetas | Pipoca | fndds 54403045 | 498 8.96 57.87 27.99 | serving~30 bowl~40 packet~85 handful~20 cup=11 | 0.05 | 2 snacks vegan
Air-popped popcorn | Palomitas sin aceite; palomitas naturales | Pipoca sem óleo | fndds 54403010 | 385 12.89 77.47 4.52 | serving~30 packet~40 handful=20 cup=8 | 0.03 | 1 snacks vegan
Microwave popcorn | Palomitas de microondas | Pipoca de micro-ondas; pipoca de microondas | fndds 54403051 | 518 9.13 54.99 30.57 | serving=30 packet=85 handful~20 cup=14 | 0.06 | 1 snacks vegetarian dairy
Caramel popcorn | Palomitas dulces | Pipoca doce | fndds 54403110 | 428 3.77 78.47 12.7 | serving~30 packet~40 handful~20 cup=35 | 0.15 | 0 snacks vegetarian dairy soy
`;
