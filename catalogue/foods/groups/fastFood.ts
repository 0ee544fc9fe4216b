export const fastFood = `
Hamburger; burger; beef burger | Hamburguesa | Hambúrguer | fndds 27510521 | 288 17.51 20.68 14.38 | piece=145 | - | 2 prepared meat gluten dairy egg soy sesame
Cheeseburger; ~bacon cheeseburger | Hamburguesa con queso | X-búrguer; cheeseburger; x burger; hambúrguer com queijo; ~x salada; ~x bacon; ~x tudo | fndds 27510155 | 296 17.87 18.71 16.15 | piece=165 | - | 2 prepared meat gluten dairy egg soy sesame
Double cheeseburger | Hamburguesa doble con queso; hamburguesa doble | X-búrguer duplo; hambúrguer duplo | fndds 27510371 | 297 18.12 17.68 16.6 | piece=155 | - | 1 prepared meat gluten dairy egg soy sesame
Big Mac | Big Mac | Big Mac | fndds 27510389 | 261 11.94 21.53 14.1 | piece=205 | - | 1 prepared meat gluten dairy egg soy sesame
Quarter Pounder with cheese; quarter pounder | Cuarto de libra con queso; cuarto de libra | Quarteirão com queijo; quarteirão | fndds 27510232 | 269 15.21 19.72 14.4 | piece=200 | - | 1 prepared meat gluten dairy egg soy sesame
Whopper | Whopper | Whopper | fndds 27510615 | 226 11.34 17.33 12.37 | piece=270 | - | 1 prepared meat gluten dairy egg soy sesame
Turkey burger | Hamburguesa de pavo | Hambúrguer de peru | fndds 27545100 | 234 20.03 20.68 7.69 | piece=145 | - | 1 prepared meat gluten dairy egg soy sesame
Veggie burger; ~black bean burger; ~beyond burger | Hamburguesa vegetariana; hamburguesa vegetal | Hambúrguer vegetariano no pão; hambúrguer vegetariano | fndds 41901010 | 224 12.96 30.82 5.2 | piece=160 | - | 1 prepared vegetarian gluten dairy egg soy sesame
Hot dog; hotdog | Hot dog; perrito caliente; pancho; perro caliente | Cachorro-quente; hot dog | fndds 27564000 | 296 10.85 23.73 17.37 | piece=102 | - | 2 prepared meat gluten dairy egg soy
Corn dog | Banderilla de salchicha | Salsicha empanada | fndds 27560300 | 250 8.57 26.96 12.02 | piece=88 | - | 0 prepared meat gluten dairy egg soy
Pig in a blanket | Rollito de salchicha | Enroladinho de salsicha | fndds 27560350 | 310 11.42 19.22 20.85 | piece=85 | - | 0 prepared meat gluten dairy egg
French fries; fries; chips | Papas fritas; patatas fritas; papas a la francesa | Batata frita; fritas | fndds 71401030 | 312 3.43 41.44 14.73 | serving~117 small~71 medium~117 large~154 heaped~25 cup=60 | 0.25 | 3 prepared vegan gluten
Oven fries; oven chips; potato wedges | Papas en gajos al horno; patatas gajo | Batata rústica; batata na airfryer | fndds 71401015 | 166 2.02 19.34 9.16 | serving~120 cup=60 | 0.25 | 1 prepared vegan
Cheese fries | Papas fritas con queso | Batata frita com queijo | fndds 71402500 | 260 3.33 29.76 14.22 | serving~170 cup=92 | 0.39 | 0 prepared vegetarian gluten dairy
Sweet potato fries | Batatas fritas; camote frito | Batata-doce frita | fndds 73410400 | 305 1.92 31.63 23.93 | serving~110 cup=60 | 0.25 | 1 prepared vegan gluten
Hash browns | Papas hash brown | Batata rosti | fndds 71404000 | 217 2.62 28.23 11.48 | serving~110 piece=55 cup=160 | 0.68 | 1 prepared vegan gluten
Potato tots; tater tots | Bocaditos de papa | Bolinhas de batata | fndds 71505000 | 237 1.9 24.4 15.46 | serving~90 piece~9 cup=130 | 0.55 | 0 prepared vegan gluten
Fried cassava; yuca fries | Yuca frita | Mandioca frita; aipim frito; macaxeira frita | taco 132 | 300 1.4 50.3 11.2 | serving~120 chunk~35 | - | 1 prepared vegan
Onion rings | Aros de cebolla | Anéis de cebola | fndds 75415022 | 352 4.19 39.94 19.82 | serving~90 piece~12 cup=50 | 0.21 | 1 prepared vegetarian gluten dairy egg
Mozzarella sticks | Palitos de mozzarella | Palitos de muçarela; ~bolinha de queijo | fndds 14660200 | 325 14.75 25.14 18.33 | serving~100 piece~25 cup=115 | 0.49 | 0 prepared vegetarian gluten dairy egg
Soft pretzel | Pretzel blando | Pretzel macio | fndds 54408400 | 345 8.01 69.38 4 | piece=120 cup=147 small=62 large=143 | 0.62 | 0 prepared vegetarian gluten dairy
Cheese pizza; pizza; margherita pizza | Pizza de queso; pizza; pizza margarita; pizza de muzzarella | Pizza de muçarela; pizza; pizza de mussarela; pizza marguerita; pizza de queijo | fndds 58106225 | 266 11.39 33.33 9.69 | slice~107 piece~640 | - | 3 prepared vegetarian gluten dairy soy
Pepperoni pizza | Pizza de pepperoni | Pizza de pepperoni | fndds 58106555 | 282 11.74 31.98 11.91 | slice~107 piece~640 | - | 2 prepared meat gluten dairy soy
Sausage or ham pizza; sausage pizza; ham pizza; meat pizza; chicken pizza | Pizza de jamón; pizza de jamón y queso; pizza de carne; pizza de pollo | Pizza de calabresa ou frango; pizza de presunto; pizza de frango; ~pizza de frango com catupiry; pizza de calabresa | fndds 58106625 | 280 11.5 30.62 12.35 | slice~107 piece~640 | - | 2 prepared meat gluten dairy soy
Vegetable pizza; veggie pizza; mushroom pizza | Pizza de verduras; pizza vegetariana | Pizza de legumes; pizza vegetariana | fndds 58106325 | 242 10.31 30.71 8.69 | slice~107 piece~640 | - | 1 prepared vegetarian gluten dairy soy
Supreme pizza | Pizza suprema | Pizza de carne com legumes; ~pizza portuguesa | fndds 58106725 | 248 11.5 28.38 9.83 | slice~107 piece~640 | - | 1 prepared meat gluten dairy soy
Hawaiian pizza | Pizza hawaiana | Pizza havaiana | fndds 58106755 | 234 10.98 28.21 8.59 | slice~107 piece~640 | - | 1 prepared meat gluten dairy soy
Extra cheese pizza; ~four cheese pizza | Pizza con extra de queso; ~pizza cuatro quesos; ~pizza 4 quesos | Pizza com queijo extra; ~pizza quatro queijos; ~pizza 4 queijos | fndds 58106250 | 268 12.08 31.71 10.29 | slice~90 piece~540 | - | 1 prepared meat gluten dairy soy
Thin crust pizza | Pizza de masa fina | Pizza de massa fina | fndds 58106220 | 266 11.39 33.33 9.69 | slice~75 piece~450 | - | 1 prepared vegetarian gluten dairy soy
Gluten-free pizza | Pizza sin gluten | Pizza sem glúten | fndds 58109100 | 264 8.73 26.53 13.62 | slice~75 piece~450 | - | 0 prepared vegetarian dairy egg soy
`;
