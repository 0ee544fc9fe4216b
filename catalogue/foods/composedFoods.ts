/** Foods that no source lists. Column 5 holds the grams of each ingredient, by food id. */
export const composedFoods = `
Crepioca; egg and tapioca crepe | Crepioca | Crepioca | composed crepioca | sr28-01123=50 taco-146=20 fndds-94000100=10 | piece~80 | - | 2 prepared vegetarian egg
Plain tapioca crepe | Crepe de tapioca sin relleno | Tapioca; tapioca simples; goma de tapioca | composed tapioca | taco-146=40 fndds-94000100=20 | piece~60 heaped~20 | - | 2 bakery vegan
Brazilian set lunch; prato feito | Plato del día brasileño | Prato feito; pf; marmita; marmitex; quentinha | composed prato-feito | sr28-20045=160 taco-561=140 fndds-21101000=100 fndds-71401030=50 fndds-75143000=50 | serving~500 plate~500 | - | 2 prepared meat gluten
Brigadeiro | Brigadeiro | Brigadeiro; ~beijinho | composed brigadeiro | fndds-11220000=395 sr28-19165=20 sr28-01001=15 | piece~20 heaped~25 | - | 1 snacks vegetarian dairy
Condensed milk flan | Flan de leche condensada; flan napolitano | Pudim de leite condensado; pudim; pudim de leite | composed pudim | fndds-11220000=395 fndds-11112110=400 sr28-01123=150 sr28-19335=150 | slice~100 | - | 2 dairy vegetarian dairy egg
Caipirinha | Caipiriña; caipirinha | Caipirinha; caipiroska | composed caipirinha | fndds-93504000=55 sr28-19335=25 sr28-09159=35 fndds-94000100=85 | glass~200 | 1 | 1 drinks vegan
Molletes | Molletes | Molletes | composed molletes | taco-53=60 fndds-41205010=80 fndds-14010000=40 fndds-74402110=30 | serving~210 piece~105 | - | 1 prepared meat gluten dairy
Alfajor | Alfajor; alfajor de maicena | Alfajor | composed alfajor | fndds-53239000=28 sr28-01225=22 | piece~50 | - | 1 snacks vegetarian gluten dairy egg nuts
Bandeja paisa | Bandeja paisa | Bandeja paisa | composed bandeja-paisa | sr28-20045=160 sr28-16015=130 fndds-21000100=70 sr28-07019=60 sr28-01128=46 sr28-09278=80 sr28-09037=50 | serving~596 plate~596 | - | 0 prepared meat gluten egg
Poke bowl; poke; salmon poke bowl | Poke; poke bowl; poke de salmón | Poke; poke bowl; poke de salmão | composed poke | sr28-20045=180 sr28-15236=100 sr28-09037=50 fndds-41420020=40 sr28-11205=50 sr28-16123=15 | bowl~435 | - | 1 prepared pescatarian fish soy gluten sesame
Caesar salad; caesar salad with dressing | Ensalada César | Salada Caesar | composed caesar-salad | fndds-72116150=150 fndds-83102000=30 | serving~180 bowl~180 plate~180 | - | 2 prepared meat gluten dairy egg soy fish
Chicken Caesar salad | Ensalada César con pollo | Salada Caesar com frango | composed chicken-caesar-salad | fndds-27446360=250 fndds-83102000=45 | serving~295 bowl~295 plate~295 | - | 2 prepared meat gluten dairy egg soy fish
Mass gainer; weight gainer | Ganador de peso; ganador de masa; mass gainer | Hipercalórico; mass gainer | composed mass-gainer | sr28-20027=80 fndds-95230000=20 | serving~100 scoop~50 | - | 1 pantry vegetarian dairy soy
Collagen; collagen peptides; collagen powder; ~bcaa; ~glutamine | Colágeno; colágeno hidrolizado; ~bcaa; ~glutamina | Colágeno; colágeno hidrolisado; ~bcaa; ~glutamina | composed collagen | sr28-19177=10 | scoop~10 tbsp~7 | 0.47 | 1 pantry meat
`;
