export const meats = `
Beef steak; steak; cooked steak | Bistec de res; bistec; filete de ternera; bife; churrasco; carne asada; filete de res; filete; bistec de ternera | Bife grelhado; bife de carne; carne grelhada; churrasco | fndds 21101000 | 229 27 0 12.88 | steak~150 chunk~50 cup=135 | 0.57 | 3 meat meat
Cooked beef; meat; red meat | Carne de res cocida; carne; ternera; res; carne de vaca; carne de ternera | Carne bovina; carne; carne de boi; carne vermelha; carne de vaca | fndds 21000100 | 231 27.13 0 13.04 | serving~120 chunk~40 heaped=30 steak~120 cup=135 | 0.57 | 2 meat meat
Cooked ground beef; beef mince; minced beef; mince; 85/15 ground beef | Carne molida cocida; carne picada; carne molida de res; carne picada de ternera | Carne moída cozida; carne moída refogada | sr28 23570 | 256 27.73 0 15.3 | serving~100 cup~125 heaped~25 | 0.53 | 3 meat meat
Raw ground beef; raw beef mince; raw 85/15 ground beef | Carne molida cruda; carne picada cruda | Carne moída crua | sr28 23567 | 215 18.59 0 15 | serving~125 | - | 1 meat meat
Cooked lean ground beef; lean beef mince; lean mince; 5% beef mince; 5% mince; 95/5 ground beef; lean beef | Carne molida magra cocida; carne picada magra | Carne moída magra cozida | sr28 23560 | 193 29.17 0 7.58 | serving~100 cup~125 heaped~25 | 0.53 | 2 meat meat
Cooked 80/20 ground beef; 80/20 beef; 80% lean ground beef; 20% mince | Carne molida 20% de grasa cocida; carne molida 80/20 cocida | Carne moída 20% de gordura cozida | sr28 23575 | 272 27 0 17.36 | serving~100 cup~125 heaped~25 | 0.53 | 1 meat meat
Raw 80/20 ground beef; raw 80/20 beef; raw 80% lean ground beef; raw 20% mince | Carne molida 20% de grasa cruda; carne molida 80/20 cruda | Carne moída 20% de gordura crua | sr28 23572 | 254 17.17 0 20 | serving~125 | - | 0 meat meat
Cooked 90/10 ground beef; 90/10 beef; 90% lean ground beef; 10% mince | Carne molida 10% de grasa cocida; carne molida 90/10 cocida | Carne moída 10% de gordura cozida | sr28 23565 | 230 28.45 0 12.04 | serving~100 cup~125 heaped~25 | 0.53 | 1 meat meat
Raw 90/10 ground beef; raw 90/10 beef; raw 90% lean ground beef; raw 10% mince | Carne molida 10% de grasa cruda; carne molida 90/10 cruda | Carne moída 10% de gordura crua | sr28 23562 | 176 20 0 10 | serving~125 | - | 0 meat meat
Cooked 93/7 ground beef; 93/7 beef; 93% lean ground beef; 7% mince | Carne molida 7% de grasa cocida; carne molida 93/7 cocida | Carne moída 7% de gordura cozida | sr28 23476 | 209 28.88 0 9.51 | serving~100 cup~125 heaped~25 | 0.53 | 1 meat meat
Raw 93/7 ground beef; raw 93/7 beef; raw 93% lean ground beef; raw 7% mince | Carne molida 7% de grasa cruda; carne molida 93/7 cruda | Carne moída 7% de gordura crua | sr28 23472 | 152 20.85 0 7 | serving~125 | - | 0 meat meat
Raw lean ground beef; raw 5% mince; raw 95/5 ground beef | Carne molida magra cruda | Carne moída magra crua | sr28 23557 | 137 21.41 0 5 | serving~125 | - | 1 meat meat
Beef patty; burger patty; hamburger patty | Carne de hamburguesa; medallón de carne; hamburguesa sin pan | Carne de hambúrguer; hambúrguer bovino | fndds 21500310 | 272 25.45 0 18.18 | piece=85 cup=125 small=65 large=120 | 0.53 | 2 meat meat
Grilled sirloin steak; sirloin; rump steak | Cuadril a la plancha; sirloin; aguayón | Alcatra grelhada | taco 370 | 241 31.9 0 11.6 | steak~120 slice~50 | - | 2 meat meat
Raw sirloin steak; raw steak; raw beef | Cuadril crudo; carne cruda; ternera cruda | Alcatra crua; carne crua | taco 369 | 163 21.6 0 7.8 | steak~160 | - | 1 meat meat
Ribeye steak; ribeye; rib eye | Ojo de bife; rib eye; chuletón | Bife ancho; ancho; entrecôte | fndds 21101180 | 289 23.5 0 21.64 | steak~220 cup=135 | 0.57 | 1 meat meat
Grilled strip steak; New York strip | Entrecot a la plancha; bife de chorizo; lomo de res | Contrafilé grelhado; contra filé | taco 344 | 278 32.4 0 15.5 | steak~150 slice~50 | - | 2 meat meat
Raw strip steak | Entrecot crudo | Contrafilé cru | taco 343 | 206 21.2 0 12.8 | steak~200 | - | 0 meat meat
Grilled beef tenderloin; filet mignon; fillet steak | Solomillo de res a la plancha; solomillo de ternera a la plancha; solomillo; lomo fino; bife de lomo | Filé mignon grelhado; mignon | taco 358 | 220 32.8 0 8.8 | steak~120 | - | 2 meat meat
Raw beef tenderloin | Solomillo de res crudo; solomillo de ternera crudo | Filé mignon cru | taco 357 | 143 21.6 0 5.6 | steak~160 | - | 0 meat meat
Cooked lean round steak; round steak | Bola de lomo a la plancha; babilla; carne magra | Patinho grelhado; patinho moído | taco 377 | 219 35.9 0 7.3 | steak~100 heaped~25 | - | 2 meat meat
Raw lean round steak | Bola de lomo cruda | Patinho cru | taco 376 | 133 21.7 0 4.5 | steak~140 | - | 1 meat meat
Grilled picanha; rump cap | Picaña a la parrilla; tapa de cuadril | Picanha grelhada | taco 381 | 289 26.4 0 19.5 | serving~150 slice~50 steak~150 | - | 2 meat meat
Trimmed picanha | Picaña sin grasa | Picanha sem gordura | taco 383 | 238 31.9 0 11.3 | serving~150 slice~50 steak~150 | - | 1 meat meat
Grilled tri-tip | Colita de cuadril | Maminha grelhada | taco 368 | 153 30.7 0 2.4 | serving~120 slice~50 | - | 1 meat meat
Flank steak | Vacío; falda de res | Fraldinha | fndds 21101160 | 243 29.13 0 14.09 | steak~150 slice~50 cup=135 | 0.57 | 1 meat meat
T-bone steak; t bone | Chuleta de res; t bone; costeleta | Bisteca bovina; t bone; chuleta | fndds 21103160 | 274 25.2 0 18.42 | steak~250 cup=135 | 0.57 | 1 meat meat
Cooked top round | Tapa de res cocida; nalga cocida; tapa de ternera | Coxão mole cozido | taco 351 | 219 32.4 0 8.9 | steak~100 | - | 1 meat meat
Cooked bottom round | Contra de res cocida; contra de ternera cocida | Coxão duro cozido | taco 349 | 217 31.9 0 8.9 | steak~100 | - | 0 meat meat
Cooked eye of round | Redondo de res; redondo de ternera; peceto; cuete | Lagarto cozido | taco 363 | 222 32.9 0 9.1 | serving~100 slice~40 | - | 1 meat meat
Cooked beef chuck | Aguja de res cocida; diezmillo | Acém cozido | taco 328 | 215 27.3 0 10.9 | serving~100 chunk~35 heaped~30 | - | 1 meat meat
Cooked beef shank | Osobuco cocido; morcillo cocido; chambarete; osobuco | Músculo cozido | taco 371 | 194 31.2 0 6.7 | serving~100 chunk~35 | - | 1 meat meat
Roast beef hump | Giba de cebú asada | Cupim assado | taco 353 | 330 28.6 0 23 | serving~120 slice~50 | - | 0 meat meat
Roast beef ribs; short ribs | Costilla de res asada; asado de tira; tira de asado; asado | Costela bovina assada; costela | taco 347 | 373 28.8 0 27.7 | serving~150 chunk~70 | - | 1 meat meat
Roast beef | Rosbif; carne al horno | Carne assada; rosbife | fndds 21401000 | 206 29.08 0 9.72 | serving~100 slice~30 cup=135 | 0.57 | 1 meat meat
Pot roast; braised beef | Carne mechada; carne deshebrada | Carne de panela; carne cozida | fndds 21407000 | 251 28.39 0 15.35 | serving~120 chunk~40 heaped~30 cup=135 | 0.57 | 1 meat meat
Beef brisket; brisket | Pecho de res | Peito bovino | fndds 21417100 | 231 29.41 0 12.04 | serving~100 cup=135 | 0.57 | 1 meat meat
Corned beef | Carne en conserva | Carne em conserva | fndds 21416000 | 251 18.17 0.47 18.98 | serving~85 cup=135 | 0.57 | 0 meat meat
Oxtail | Cola de res; rabo de toro | Rabada | fndds 21301000 | 257 25.9 0 16.46 | serving~120 cup=135 | 0.57 | 0 meat meat
Beef barbacoa | Barbacoa de res; barbacoa | Barbacoa bovina | fndds 21305000 | 257 25.9 0 16.46 | serving~100 cup=135 | 0.57 | 0 meat meat
Breaded beef cutlet; milanesa; schnitzel | Milanesa de carne; milanesa; milanesa de res; filete empanado; milanesa de ternera | Bife à milanesa; milanesa | taco 340 | 352 20.6 12.2 24 | piece~130 | - | 2 meat meat gluten egg
Cooked salted beef | Carne seca cocida | Carne-seca cozida | taco 384 | 313 26.9 0 21.9 | serving~70 heaped~20 | - | 1 meat meat
Cooked charque | Charqui cocido; tasajo | Charque cozido; jabá | taco 338 | 263 36.4 0 11.9 | serving~70 heaped~20 | - | 0 meat meat
Beef liver; liver | Hígado de res; hígado | Fígado bovino; fígado | taco 356 | 225 29.9 4.2 9 | steak~100 | - | 1 meat meat
Beef tongue | Lengua de res; lengua | Língua bovina | taco 365 | 315 21.4 0 24.8 | serving~85 slice~30 | - | 0 meat meat
Tripe | Mondongo cocido; pancita | Bucho cozido | taco 332 | 133 21.6 0 4.5 | serving~100 | - | 0 meat meat
Sweetbreads | Mollejas | Molejas | fndds 25140110 | 124 22.49 0 3.08 | serving=85 | - | 0 meat meat
Kidneys | Riñones | Rim | fndds 25130000 | 157 27.05 0 4.61 | serving=85 cup=140 | 0.59 | 0 meat meat
Veal chop; veal | Chuleta de ternera | Costeleta de vitela; vitela | fndds 23201010 | 158 29.51 0.07 4.4 | piece~130 cup=135 | 0.57 | 0 meat meat
Cooked pork | Carne de cerdo; cerdo; puerco; chancho | Carne de porco; porco; carne suína | fndds 22000100 | 192 27.14 0 8.67 | serving~120 chunk~40 steak~120 cup=135 slice=30 | 0.57 | 2 meat meat
Pork chop; grilled pork chop | Chuleta de cerdo; chuleta; chuleta a la plancha | Bisteca de porco; bisteca; costeleta de porco; bisteca suína; bisteca grelhada | fndds 22101010 | 195 26.97 0.01 9.17 | piece~130 cup=135 slice=30 | 0.57 | 2 meat meat
Roast pork loin | Lomo de cerdo asado; lomo; cinta de lomo; filete de lomo | Lombo de porco assado; lombo; lombo suíno | taco 432 | 210 35.7 0 6.4 | serving~120 slice~50 fillet~80 | - | 2 meat meat
Raw pork loin; raw pork | Lomo de cerdo crudo | Lombo de porco cru | taco 433 | 176 22.6 0 8.8 | serving~150 | - | 1 meat meat
Cooked pork tenderloin; pork fillet | Solomillo de cerdo cocido | Filé mignon suíno assado | sr28 10061 | 143 26.17 0 3.51 | serving~120 fillet~120 | - | 2 meat meat
Raw pork tenderloin | Solomillo de cerdo crudo | Filé mignon suíno cru | sr28 10060 | 109 20.95 0 2.17 | serving~150 | - | 0 meat meat
Roast pork leg | Pierna de cerdo asada; pernil | Pernil assado | taco 435 | 262 32.1 0 13.9 | serving~120 slice~50 | - | 1 meat meat
Pork ribs; ribs; spare ribs | Costillas de cerdo; costillas | Costelinha de porco; costelinha; costela de porco | taco 430 | 402 30.2 0 30.3 | serving~150 piece~40 | - | 1 meat meat
Pork belly | Panceta de cerdo; panceta | Barriga de porco; panceta | fndds 22708020 | 404 26.58 0 32.24 | serving~85 cup=135 slice=30 | 0.57 | 1 meat meat
Cooked ground pork; pork mince | Cerdo molido cocido; carne picada de cerdo | Carne de porco moída cozida | sr28 10220 | 297 25.69 0 20.77 | serving~100 | - | 1 meat meat
Raw ground pork | Cerdo molido crudo | Carne de porco moída crua | sr28 10219 | 263 16.88 0 21.19 | serving~125 | - | 0 meat meat
Carnitas | Carnitas; ~cochinita pibil; ~secreto ibérico | Carnitas | fndds 22002050 | 271 24.57 0 18.33 | serving~100 cup=135 | 0.57 | 1 meat meat
Breaded pork cutlet | Milanesa de cerdo | Porco à milanesa | fndds 22201400 | 275 24.16 7.2 15.8 | piece~130 cup=135 slice=30 | 0.57 | 0 meat meat gluten egg
Pulled pork | Cerdo desmenuzado con salsa barbacoa | Porco desfiado ao barbecue | fndds 27120030 | 226 17.57 12.23 11.3 | serving~125 cup=240 slice=60 | 1.01 | 1 meat meat gluten soy
Fried pork belly; cracklings | Chicharrón con carne; torreznos | Torresmo | taco 445 | 697 27.3 0 64.3 | serving~30 chunk~10 | - | 1 meat meat
Pig's feet | Manitas de cerdo | Pé de porco | fndds 22707010 | 236 21.77 0 15.92 | piece~87 cup=80 | 0.34 | 0 meat meat
Ham hock | Codillo; chamorro | Joelho de porco | fndds 22708010 | 268 14.64 1.09 22.79 | serving~100 cup=140 | 0.59 | 0 meat meat
Lamb; roast lamb; leg of lamb | Cordero; borrego | Cordeiro; carneiro; borrego | fndds 23000100 | 292 24.32 0 20.77 | serving~120 cup=135 | 0.57 | 1 meat meat
Lamb chop | Chuleta de cordero | Costeleta de cordeiro | fndds 23101000 | 264 27.36 0 16.27 | piece~70 cup=135 | 0.57 | 1 meat meat
Ground lamb; lamb mince | Cordero molido | Cordeiro moído | sr28 17225 | 283 24.75 0 19.65 | serving~100 | - | 0 meat meat
Goat meat | Cabrito; chivo | Cabrito; bode | fndds 23150100 | 142 26.88 0 3.01 | serving~120 cup=135 | 0.57 | 0 meat meat
Rabbit | Conejo | Coelho | sr28 17178 | 197 29.06 0 8.05 | serving~120 | - | 1 meat meat
Venison | Venado; ciervo | Carne de veado | fndds 23321000 | 167 28.1 0 5.26 | serving~120 cup=135 | 0.57 | 0 meat meat
Bison | Bisonte | Bisão | fndds 23326100 | 178 25.25 0 8.55 | serving~120 cup=135 | 0.57 | 0 meat meat
Raw picanha | Picaña cruda | Picanha crua | taco 380 | 213 18.8 0 14.7 | serving~200 | - | 0 meat meat
Raw top round | Tapa de res cruda; nalga cruda | Coxão mole cru | taco 352 | 169 21.2 0 8.7 | steak~140 | - | 0 meat meat
Raw beef chuck | Aguja de res cruda | Acém cru | taco 329 | 144 20.8 0 6.1 | serving~140 | - | 0 meat meat
Cooked beef shoulder | Paleta de res cocida | Paleta bovina cozida | taco 374 | 194 29.7 0 7.4 | serving~100 | - | 0 meat meat
Raw pork chop | Chuleta de cerdo cruda | Bisteca de porco crua | taco 427 | 164 21.5 0 8 | piece~170 | - | 0 meat meat
Fried pork chop | Chuleta de cerdo frita | Bisteca frita | taco 428 | 311 33.7 0 18.5 | piece~130 | - | 0 meat meat
Fried meatballs | Albóndigas fritas | Almôndegas fritas | taco 331 | 272 18.2 14.3 15.8 | serving~120 piece~30 | - | 0 meat meat gluten egg
Pig's ear | Oreja de cerdo | Orelha de porco | fndds 22705010 | 236 26.15 0 13.78 | serving=85 | - | 0 meat meat
Raw rabbit | Conejo crudo | Coelho cru | sr28 17177 | 136 20.05 0 5.55 | serving~160 | - | 0 meat meat
`;
