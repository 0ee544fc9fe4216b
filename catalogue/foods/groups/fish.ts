export const fish = `
Cooked salmon; salmon | Salmón a la plancha; salmón | Salmão grelhado; salmão | sr28 15237 | 206 22.1 0 12.35 | fillet~150 | - | 3 fish pescatarian fish
Raw salmon; salmon sashimi; sashimi | Salmón crudo; sashimi de salmón; sashimi | Salmão cru; sashimi de salmão; sashimi | sr28 15236 | 208 20.42 0 13.42 | fillet~180 slice~15 | - | 1 fish pescatarian fish
Smoked salmon; lox | Salmón ahumado | Salmão defumado; salmão fumado | sr28 15077 | 117 18.28 0 4.32 | serving~50 slice~20 cup=136 | 0.57 | 2 fish pescatarian fish
Canned salmon; salmon | Salmón en lata; salmón | Salmão em lata; salmão | sr28 15260 | 138 23.1 0 5.02 | serving~85 can~150 | - | 1 fish pescatarian fish
Canned tuna in water; tuna; canned tuna; tinned tuna; tuna in water | Atún al natural; atún; atún en agua; atún en lata; atún claro; atún claro al natural | Atum em água; atum; atum em lata; atum natural | sr28 15121 | 86 19.44 0 0.96 | can~110 heaped~20 cup=154 | 0.65 | 3 fish pescatarian fish
Canned tuna in oil; tuna in oil; tuna in olive oil | Atún en aceite; atún en aceite de oliva | Atum em óleo; atum em azeite | sr28 15119 | 198 29.13 0 8.21 | can~110 heaped~20 cup=146 | 0.62 | 2 fish pescatarian fish
Tuna steak; grilled tuna | Atún a la plancha; filete de atún | Atum grelhado | sr28 15221 | 130 29.15 0 0.59 | steak~140 | - | 2 fish pescatarian fish
Raw tuna; tuna sashimi | Atún crudo; atún fresco | Atum cru; atum fresco | sr28 15127 | 109 24.4 0 0.49 | serving~120 slice~15 | - | 1 fish pescatarian fish
White fish; cooked fish | Pescado blanco; pescado a la plancha | Peixe branco; peixe grelhado | fndds 26158110 | 143 21.96 0.01 5.85 | fillet~140 cup=135 | 0.57 | 2 fish pescatarian fish
Fried fish; battered fish; breaded fish | Pescado frito; pescado rebozado; pescado empanizado | Peixe frito; peixe empanado | fndds 26100140 | 269 16.05 11.72 17.23 | fillet~140 cup=135 | 0.57 | 2 fish pescatarian gluten dairy egg fish
Cooked cod | Bacalao al horno; bacalao fresco | Bacalhau fresco assado | sr28 15016 | 105 22.83 0 0.86 | fillet~150 | - | 2 fish pescatarian fish
Raw cod | Bacalao crudo | Bacalhau fresco cru | sr28 15015 | 82 17.81 0 0.67 | fillet~180 | - | 1 fish pescatarian fish
Salt cod | Bacalao salado | Bacalhau salgado cru | taco 279 | 136 29 0 1.3 | serving~80 | - | 0 fish pescatarian fish
Sautéed salt cod | Bacalao desalado salteado | Bacalhau refogado; bacalhau | taco 280 | 140 24 1.2 3.6 | serving~120 fillet~120 | - | 1 fish pescatarian fish
Cooked hake | Merluza al horno | Merluza assada | taco 301 | 122 26.6 0 0.9 | fillet~130 | - | 2 fish pescatarian fish
Raw hake | Merluza cruda | Merluza crua | taco 302 | 89 16.6 0 2 | fillet~160 | - | 1 fish pescatarian fish
Fried hake | Merluza frita | Merluza frita | taco 303 | 192 26.9 0 8.5 | fillet~130 | - | 1 fish pescatarian gluten fish
Cooked tilapia | Tilapia a la plancha; mojarra | Tilápia grelhada | sr28 15262 | 128 26.15 0 2.65 | fillet~110 | - | 2 fish pescatarian fish
Raw tilapia | Tilapia cruda | Tilápia crua | sr28 15261 | 96 20.08 0 1.7 | fillet~140 | - | 1 fish pescatarian fish
Canned sardines; sardines | Sardinas en aceite; sardinas; sardinas en lata | Sardinha em lata; sardinha; sardinha em óleo | sr28 15088 | 208 24.62 0 11.45 | can~85 piece~20 cup=149 small=12 | 0.63 | 2 fish pescatarian fish
Sardines in tomato sauce | Sardinas en tomate | Sardinha ao molho de tomate | sr28 15089 | 185 20.86 0.54 10.45 | can=89 piece=38 cup=89 | 0.38 | 1 fish pescatarian fish
Grilled sardines | Sardinas asadas | Sardinha assada | taco 318 | 164 32.2 0 3 | serving~120 piece~40 | - | 1 fish pescatarian fish
Fried sardines | Sardinas fritas | Sardinha frita | taco 320 | 257 33.4 0 12.7 | serving~120 piece~40 | - | 0 fish pescatarian gluten fish
Anchovies | Anchoas | Anchovas; aliche | sr28 15002 | 210 28.89 0 9.71 | serving~20 fillet=4 | - | 1 fish pescatarian fish
Raw anchovies | Boquerones crudos | Anchova fresca crua; biqueirão cru | sr28 15001 | 131 20.35 0 4.84 | serving~100 piece~12 | - | 0 fish pescatarian fish
Cooked trout | Trucha al horno | Truta grelhada | sr28 15241 | 168 23.8 0 7.38 | fillet~140 | - | 2 fish pescatarian fish
Raw trout | Trucha cruda | Truta crua | sr28 15240 | 141 19.94 0 6.18 | fillet~170 | - | 0 fish pescatarian fish
Cooked sea bass | Lubina al horno; róbalo | Robalo grelhado | sr28 15092 | 124 23.63 0 2.56 | fillet~130 | - | 2 fish pescatarian fish
Raw sea bass | Lubina cruda | Robalo cru | sr28 15091 | 97 18.43 0 2 | fillet~160 | - | 0 fish pescatarian fish
Cooked mackerel | Caballa al horno | Cavala assada; cavalinha | sr28 15047 | 262 23.85 0 17.81 | fillet=88 | - | 1 fish pescatarian fish
Canned mackerel | Caballa en lata; jurel en lata | Cavala em lata | sr28 15048 | 156 23.19 0 6.3 | serving~85 can~90 cup=190 | 0.8 | 0 fish pescatarian fish
Snapper; red snapper | Pargo; huachinango | Pargo | sr28 15102 | 128 26.3 0 1.72 | fillet=170 | - | 1 fish pescatarian fish
Swordfish | Pez espada; emperador | Espadarte | sr28 15111 | 172 23.45 0 7.93 | fillet~140 | - | 1 fish pescatarian fish
Sole; flounder; plaice | Lenguado | Linguado | sr28 15029 | 86 15.24 0 2.37 | fillet=127 | - | 1 fish pescatarian fish
Haddock | Eglefino | Hadoque | sr28 15034 | 90 19.99 0 0.55 | fillet=150 | - | 1 fish pescatarian fish
Halibut | Halibut; fletán | Halibute; alabote | sr28 15037 | 111 22.54 0 1.61 | fillet~160 | - | 1 fish pescatarian fish
Pollock | Abadejo | Polaca; escamudo | sr28 15205 | 118 24.92 0 1.26 | fillet~150 | - | 1 fish pescatarian fish
Grouper | Mero | Garoupa | sr28 15032 | 118 24.84 0 1.3 | fillet=202 | - | 0 fish pescatarian fish
Monkfish | Rape | Tamboril | sr28 15203 | 97 18.56 0 1.95 | fillet~140 | - | 0 fish pescatarian fish
Mahi-mahi | Dorado; lampuga | Dourado-do-mar | sr28 15194 | 109 23.72 0 0.9 | fillet=159 | - | 0 fish pescatarian fish
Turbot | Rodaballo | Pregado | sr28 15222 | 122 20.58 0 3.78 | fillet~160 | - | 0 fish pescatarian fish
Catfish | Bagre | Bagre | sr28 15235 | 144 18.44 0 7.19 | fillet=143 | - | 0 fish pescatarian fish
Whiting | Pescadilla | Pescada | sr28 15133 | 116 23.48 0 1.69 | fillet~100 | - | 1 fish pescatarian fish
Fried weakfish | Pescadilla frita | Pescada frita | taco 308 | 154 28.6 0 3.6 | fillet~110 | - | 0 fish pescatarian gluten fish
Croaker | Corvina | Corvina | taco 293 | 147 26.8 0 3.6 | fillet~130 | - | 1 fish pescatarian fish
Dogfish | Cazón | Cação | taco 282 | 116 25.6 0 0.7 | fillet~130 | - | 1 fish pescatarian fish
Pintado catfish | Surubí | Pintado; surubim | taco 313 | 152 30.8 0 2.3 | fillet~130 | - | 0 fish pescatarian fish
Pickled herring; herring | Arenque en escabeche; arenque | Arenque em conserva | sr28 15041 | 262 14.19 9.64 18 | serving~50 cup=140 | 0.59 | 0 fish pescatarian fish
Kipper | Arenque ahumado | Arenque defumado | sr28 15042 | 217 24.58 0 12.37 | fillet=40 | - | 0 fish pescatarian fish
Eel | Anguila | Enguia | sr28 15026 | 236 23.65 0 14.95 | serving~85 | - | 0 fish pescatarian fish
Caviar | Caviar | Caviar | sr28 15012 | 264 24.6 4 17.9 | tbsp=16 | 1.08 | 0 fish pescatarian fish
Fish sticks; fish fingers | Palitos de pescado; varitas de merluza | Palitos de peixe; douradinhos | fndds 26100270 | 277 11.01 21.66 16.23 | serving~112 piece~28 | - | 1 fish pescatarian gluten dairy egg soy fish
Surimi; crab sticks; imitation crab | Surimi; palitos de cangrejo; kanikama | Kani; kani kama; delícias do mar | sr28 15109 | 99 15.18 6.85 0.9 | serving~85 piece~17 | - | 1 fish pescatarian gluten egg soy fish shellfish
Cooked shrimp; prawns; king prawns | Camarones cocidos; gambas; langostinos | Camarão cozido; gambas | fndds 26319130 | 90 17.19 1.15 1.28 | serving~100 piece~8 cup=135 large=15 | 0.57 | 2 fish pescatarian shellfish
Raw shrimp; raw prawns | Camarones crudos; gambas crudas | Camarão cru | taco 285 | 47 10 0 0.5 | serving~125 piece~12 | - | 1 fish pescatarian shellfish
Grilled shrimp; grilled prawns | Camarones a la plancha; gambas a la plancha | Camarão grelhado | fndds 26319123 | 110 17.26 1.16 3.55 | serving~100 piece~8 cup=135 large=15 | 0.57 | 1 fish pescatarian dairy shellfish
Fried shrimp; breaded shrimp | Camarones empanizados; gambas rebozadas | Camarão empanado; camarão frito | fndds 26319140 | 218 12.26 12.41 12.94 | serving~100 piece=15 cup=135 small=10 large=15 | 0.57 | 1 fish pescatarian gluten dairy egg shellfish
Mussels; steamed mussels | Mejillones; choritos; mejillones al vapor | Mexilhões; marisco | sr28 15165 | 172 23.8 7.39 4.48 | serving~85 piece~6 | - | 1 fish pescatarian shellfish
Clams | Almejas | Vôngole; amêijoas | sr28 15159 | 148 25.55 5.13 1.95 | serving~85 piece~9 | - | 1 fish pescatarian shellfish
Oysters | Ostras; ostiones | Ostras | sr28 15171 | 81 9.45 4.95 2.3 | serving~100 piece~25 | - | 0 fish pescatarian shellfish
Scallops | Vieiras; callos de hacha | Vieiras | sr28 90240 | 111 20.54 5.41 0.84 | serving~85 piece~15 | - | 1 fish pescatarian shellfish
Cooked octopus | Pulpo cocido; ~pulpo a la gallega | Polvo cozido | sr28 15230 | 164 29.82 4.4 2.08 | serving~100 | - | 1 fish pescatarian shellfish
Cooked squid | Calamares a la plancha; chipirones | Lula grelhada | fndds 26213120 | 155 19.36 3.83 6.25 | serving~100 cup=135 | 0.57 | 1 fish pescatarian dairy shellfish
Raw squid | Calamar crudo | Lula crua | sr28 15175 | 92 15.58 3.08 1.38 | serving~125 | - | 0 fish pescatarian shellfish
Fried calamari; calamari | Calamares a la romana; calamares fritos; rabas | Lula à dorê; lula frita | fndds 26213140 | 234 13.76 14.06 13.22 | serving~120 cup=135 | 0.57 | 1 fish pescatarian gluten dairy egg shellfish
Cuttlefish | Sepia; choco; jibia | Sépia; choco | sr28 15229 | 158 32.48 1.64 1.4 | serving~100 | - | 0 fish pescatarian shellfish
Crab; crab meat | Cangrejo; jaiba | Caranguejo; siri | sr28 15140 | 83 17.88 0 0.74 | serving~85 cup=118 | 0.5 | 1 fish pescatarian shellfish
Lobster | Langosta; bogavante | Lagosta | sr28 15148 | 89 19 0 0.86 | serving~120 cup=145 | 0.61 | 0 fish pescatarian shellfish
Crayfish | Cangrejo de río | Lagostim | sr28 15243 | 87 17.52 0 1.3 | serving~85 | - | 0 fish pescatarian shellfish
Mixed shellfish; seafood | Mariscos | Frutos do mar | fndds 26300000 | 146 15.46 4.9 6.67 | serving~100 cup=135 | 0.57 | 0 fish pescatarian dairy shellfish
Snails; escargot | Caracoles | Caracóis; escargot | fndds 26321110 | 158 19.99 2.48 6.91 | serving~60 | - | 0 fish meat dairy shellfish
Grilled ling | Abadejo a la plancha | Abadejo grelhado | taco 276 | 130 27.6 0 1.3 | fillet~130 | - | 0 fish pescatarian fish
Raw sole | Lenguado crudo | Linguado cru | sr28 15028 | 70 12.41 0 1.93 | fillet~160 | - | 0 fish pescatarian fish
Raw mackerel | Caballa cruda | Cavala crua | sr28 15046 | 205 18.6 0 13.89 | fillet=112 | - | 0 fish pescatarian fish
Raw haddock | Eglefino crudo | Hadoque cru | sr28 15033 | 74 16.32 0 0.45 | fillet~190 | - | 0 fish pescatarian fish
Smoked haddock | Eglefino ahumado | Hadoque defumado | sr28 15035 | 116 25.23 0 0.96 | fillet~120 | - | 0 fish pescatarian fish
Albacore in oil | Bonito del norte en aceite; bonito | Atum branco em óleo | sr28 15124 | 186 26.53 0 8.08 | can~80 | - | 0 fish pescatarian fish
Mullet | Lisa | Tainha | sr28 15056 | 150 24.81 0 4.86 | fillet=93 | - | 0 fish pescatarian fish
Carp | Carpa | Carpa | sr28 15009 | 162 22.86 0 7.17 | fillet=170 | - | 0 fish pescatarian fish
Perch | Perca | Perca | sr28 15061 | 117 24.86 0 1.18 | fillet~100 | - | 0 fish pescatarian fish
Raw peacock bass | Tucunaré crudo | Tucunaré cru | taco 322 | 88 18 0 1.2 | fillet~150 | - | 0 fish pescatarian fish
Fried whitebait; whitebait | Pescaditos fritos; pescaíto frito; ~boquerones fritos | Manjuba frita | taco 299 | 344 23.5 10.2 22.6 | serving~100 | - | 0 fish pescatarian gluten fish
Fish roe | Huevas | Ovas de peixe | sr28 15207 | 204 28.62 1.92 8.23 | serving~50 | - | 0 fish pescatarian fish
Dried shrimp | Camarón seco | Camarão seco | fndds 26319170 | 250 51.05 0 3.4 | serving~15 cup=135 | 0.57 | 0 fish pescatarian shellfish
Sea bream; porgy | Besugo; sargo; ~dorada | Sargo; ~dourada | sr28 15213 | 135 24.21 0 3.5 | fillet~130 | - | 1 fish pescatarian fish
`;
