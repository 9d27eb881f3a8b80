- key: rug
  source: 'a69438f6'
  name: Килимок
- key: soft-hairbrush
  source: '06327320'
  name: М’яка щітка для волосся
- key: blanket
  source: 'cffd8dd1'
  name: Ковдра
- key: towel
  source: '49ae888f'
  name: Рушник
- key: tea-towel
  source: '3488ab37'
  name: Кухонний рушник
- key: washcloth
  source: '5bb6e83c'
  name: Махрова серветка
- key: muslin-cloth
  source: '789ee076'
  name: Муслінова пелюшка
- key: sock
  source: '0934156a'
  name: Шкарпетка
- key: t-shirt
  source: 'acf7104b'
  name: Футболка
- key: hat
  source: 'a1fb4a95'
  name: Шапка
- key: mitten
  source: 'c34da97a'
  name: Рукавичка
- key: soft-toy
  source: 'de699a8e'
  name: М’яка іграшка
- key: rattle
  source: '2d35ea02'
  name: Брязкальце
- key: paper
  source: 'c1373703'
  name: Папір
- key: cardboard
  source: '10b4169d'
  name: Картон
- key: photo
  source: '5546ade6'
  name: Фотографія
- key: picture-book
  source: 'bb1e69d9'
  name: Книжка з малюнками
- key: clean-nappy
  source: 'be4d21d9'
  name: Чистий підгузок
- key: ball
  source: 'dac62233'
  name: М’яч
- key: plastic-cup
  source: '7b6b3848'
  name: Пластиковий стаканчик
- key: plastic-bowl
  source: '8fc4fd70'
  name: Пластикова миска
- key: mirror
  source: 'f61dbe8e'
  name: Дзеркало
- key: torch
  source: 'a73298f8'
  name: Ліхтарик
- key: water
  source: '58086f2a'
  name: Вода
- key: bath
  source: 'a99820bc'
  name: Ванна
- key: music
  source: '1650a855'
  name: Музика
- key: chair
  source: '4f0702ed'
  name: Стілець
- key: sofa
  source: '3565b0d3'
  name: Диван
- key: table
  source: '2bb499c6'
  name: Стіл
- key: pram
  source: '57a96884'
  name: Візочок
- key: high-chair
  source: '903b6b2c'
  name: Стільчик для годування
- key: food-tub
  source: 'fb7edc70'
  name: Харчовий контейнер
- key: large-lid
  source: '31b5203f'
  name: Велика кришка
- key: plastic-plate
  source: 'af43e463'
  name: Пластикова тарілка
- key: measuring-cup
  source: 'a7a9c447'
  name: Мірний стаканчик
- key: colander
  source: 'e380e268'
  name: Друшляк
- key: block
  source: 'f4560f12'
  name: Кубик
- key: wooden-spoon
  source: '3ff7d5b4'
  name: Дерев’яна ложка
- key: spoon
  source: '64a64a5e'
  name: Ложка
- key: spatula
  source: '31640414'
  name: Кухонна лопатка
- key: toothbrush
  source: 'f644f1de'
  name: Зубна щітка
- key: saucepan
  source: 'd97030c2'
  name: Каструля
- key: pan-lid
  source: '0cd9160f'
  name: Кришка від каструлі
- key: muffin-tin
  source: '92c7577e'
  name: Форма для кексів
- key: tray
  source: '04fa18b4'
  name: Таця
- key: cardboard-box
  source: '73cc42f3'
  name: Картонна коробка
- key: laundry-basket
  source: 'e25bbc42'
  name: Кошик для білизни
- key: shoebox
  source: '699c0fda'
  name: Коробка з-під взуття
- key: cardboard-tube
  source: 'ef759002'
  name: Картонна трубка
- key: cereal-box
  source: 'c060b22a'
  name: Коробка з-під пластівців
- key: plastic-bottle
  source: 'c04895e0'
  name: Пластикова пляшка
- key: cushion
  source: '952ba811'
  name: Диванна подушка
- key: banana
  source: '8ebd142a'
  name: Банан
- key: soft-fruit
  source: 'b1468381'
  name: М’які фрукти
- key: cooked-vegetable
  source: '451ffd1c'
  name: Варені овочі
- key: yoghurt
  source: '341203e8'
  name: Йогурт
- key: porridge
  source: 'ab56be68'
  name: Каша
- key: cooked-pasta
  source: '76b9089c'
  name: Варені макарони
- key: toast
  source: '9ec36a45'
  name: Тост
- key: doll
  source: 'c33a1a25'
  name: Лялька
- key: toy-car
  source: '198f74c2'
  name: Машинка
- key: toy-animal
  source: '91d067f8'
  name: Іграшкове звірятко
- key: bath-toy
  source: '08308974'
  name: Іграшка для купання
- key: bib
  source: 'ebfe8aca'
  name: Слинявчик
- key: shoe
  source: '7b5b1869'
  name: Черевик
- key: coat
  source: '28ac9ad2'
  name: Куртка
- key: trousers
  source: 'f741c6fd'
  name: Штани
- key: jumper
  source: 'b76bd57e'
  name: Светр
- key: pyjamas
  source: '3dc061b4'
  name: Піжама
- key: bedsheet
  source: 'e3d0f78f'
  name: Простирадло
- key: cloth-napkin
  source: '4c4fe84b'
  name: Серветка з тканини
- key: orange
  source: 'fecda828'
  name: Апельсин
- key: lemon
  source: '21021bd9'
  name: Лимон
- key: kitchen-herb
  source: '986240d5'
  name: Свіжа зелень
- key: crayon
  source: 'c8948db8'
  name: Воскова крейда
- key: soap
  source: 'fcf4eac9'
  name: Мило
- key: plastic-jug
  source: '689a5a4e'
  name: Пластиковий глечик
- key: sieve
  source: 'd4676165'
  name: Сито
- key: washing-up-bowl
  source: '101835b0'
  name: Тазик
- key: dustpan
  source: '755d345d'
  name: Совок
- key: paintbrush
  source: '911a0cc1'
  name: Пензлик
- key: whisk
  source: 'e86be0d3'
  name: Вінчик
- key: ladle
  source: 'a721cd88'
  name: Ополоник
- key: funnel
  source: '100bd3a5'
  name: Кухонна лійка
- key: comb
  source: 'cbafaa88'
  name: Гребінець
- key: paper-plate
  source: '62e216b3'
  name: Паперова тарілка
- key: paper-cup
  source: 'a55334b9'
  name: Паперовий стаканчик
- key: paper-bag
  source: 'da3d298b'
  name: Паперовий пакет
- key: paper-towel
  source: '7b870186'
  name: Паперовий рушник
- key: magazine
  source: '9cdc8641'
  name: Журнал
- key: envelope
  source: '531c353d'
  name: Конверт
- key: sponge
  source: '42fa6d19'
  name: Губка
- key: tissue
  source: 'f19b54a4'
  name: Паперова хустинка
- key: masking-tape
  source: '0e0883ce'
  name: Малярна стрічка
- key: potty
  source: '706bcc27'
  name: Горщик
- key: rain-boots
  source: '445fcf39'
  name: Гумові чоботи
- key: bucket
  source: 'b61eaa09'
  name: Відерце
- key: hand-brush
  source: '1c694129'
  name: Щітка для підмітання
- key: watering-can
  source: '2139648b'
  name: Поливальниця
- key: soap-bubbles
  source: 'a7a85b07'
  name: Мильні бульбашки
- key: leaf
  source: 'b1d2f1cc'
  name: Листок
- key: grass
  source: '60bad512'
  name: Трава
- key: pillow
  source: '1f346df0'
  name: Подушка
- key: cloth-bag
  source: 'a4e5346e'
  name: Торбинка з тканини
- key: backpack
  source: 'e41afd06'
  name: Рюкзак
- key: pillowcase
  source: '2db55740'
  name: Наволочка
- key: chalk
  source: '7075216f'
  name: Крейда
- key: washable-paint
  source: '2234a60c'
  name: Фарба, що змивається
- key: play-sand
  source: 'cfced982'
  name: Пісок для гри
- key: play-dough
  source: '8a81a6c5'
  name: Тісто для ліплення
- key: child-fork
  source: 'ace03f7f'
  name: Дитяча виделка
- key: tongs
  source: '53688eaf'
  name: Кухонні щипці
- key: plastic-cookie-cutter
  source: 'b6fef6cc'
  name: Пластикова формочка для печива
- key: dry-pasta
  source: '8679fc6f'
  name: Сухі макарони
- key: dry-rice
  source: 'd7795675'
  name: Сухий рис
- key: clothes-peg
  source: '821b986a'
  name: Прищіпка
- key: sticker
  source: '91c117a8'
  name: Наліпка
- key: cotton-ball
  source: '8c352480'
  name: Ватяна кулька
- key: jigsaw
  source: '17be1ef9'
  name: Пазл
- key: glue-stick
  source: '20ee2471'
  name: Клей-олівець
- key: felt-pen
  source: '3492c809'
  name: Фломастер
- key: foil
  source: 'b20183ea'
  name: Харчова фольга
- key: string
  source: '0b885a31'
  name: Мотузка
- key: ribbon
  source: 'fbd692fe'
  name: Стрічка
- key: shoelace
  source: '55d13133'
  name: Шнурок
- key: scarf
  source: '4fc775e1'
  name: Шарф
- key: pencil
  source: '2a03c1f4'
  name: Олівець
- key: paper-straw
  source: 'e40c7430'
  name: Паперова соломинка
- key: twig
  source: '883bc899'
  name: Гілочка
- key: large-stone
  source: 'ad0d1451'
  name: Великий камінь
- key: pine-cone
  source: '92766b6c'
  name: Шишка
- key: flower
  source: '688ce9a7'
  name: Квітка
- key: child-scissors
  source: 'e0eee735'
  name: Дитячі ножиці
- key: sticky-note
  source: 'c10ba0a3'
  name: Клейкий папірець
- key: playing-card
  source: '70e419be'
  name: Гральна карта
- key: button-shirt
  source: 'ff30983b'
  name: Сорочка на ґудзиках
- key: dice
  source: 'ebebb1ea'
  name: Гральний кубик
- key: large-button
  source: '22061a4a'
  name: Великий ґудзик
- key: bottle-top
  source: '612f7593'
  name: Кришечка від пляшки
- key: ice-cube
  source: '07b00d6f'
  name: Кубик льоду
- key: toy-brick
  source: '524974cd'
  name: Деталь конструктора
- key: butter-knife
  source: '6f8631bf'
  name: Ніж для масла
- key: ruler
  source: 'ff0cf045'
  name: Лінійка
- key: calendar
  source: 'e9067728'
  name: Календар
