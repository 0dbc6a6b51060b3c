import type { PhraseGroup } from '../phrase';

export const supplies: PhraseGroup[] = [
  {
    topic: 'supplies',
    from: 'staff',
    phrases: [
      [
        'Please [send|bring|pack] a lunch {when}.',
        'Por favor envíe almuerzo {when}.',
        '请{when}自带午餐。',
        'Xin mang theo bữa trưa {when}.',
        'يرجى إرسال وجبة غداء {when}.',
      ],
      [
        'Please [send|bring|pack] a snack.',
        'Por favor envíe un refrigerio.',
        '请带一份点心。',
        'Xin mang theo đồ ăn nhẹ.',
        'يرجى إرسال وجبة خفيفة.',
      ],
      [
        'Please [send|bring|pack] a water bottle.',
        'Por favor envíe una botella de agua.',
        '请带水壶。',
        'Xin mang theo bình nước.',
        'يرجى إرسال زجاجة ماء.',
      ],
      [
        'Please [send|bring|pack] a warm coat.',
        'Por favor envíe un abrigo.',
        '请带一件保暖外套。',
        'Xin mang theo áo ấm.',
        'يرجى إرسال معطف دافئ.',
      ],
      [
        'Please [send|bring|pack] a change of clothes.',
        'Por favor envíe una muda de ropa.',
        '请带一套换洗衣服。',
        'Xin mang theo một bộ quần áo để thay.',
        'يرجى إرسال ملابس احتياطية.',
      ],
      [
        'Please wear sneakers {when}.',
        'Por favor vengan con tenis {when}.',
        '请{when}穿运动鞋。',
        'Xin mang giày thể thao {when}.',
        'يرجى ارتداء حذاء رياضي {when}.',
      ],
      [
        'Library books are due {when}.',
        'Los libros de la biblioteca se devuelven {when}.',
        '{when}要归还图书馆的书。',
        'Hạn trả sách thư viện là {when}.',
        'موعد إعادة كتب المكتبة {when}.',
      ],
      [
        "Please check your child's backpack.",
        'Por favor revise la mochila de su [hijo(a)|hijo|hija].',
        '请查看孩子的书包。',
        'Xin kiểm tra cặp sách của con.',
        'يرجى تفقد حقيبة طفلكم.',
      ],
      [
        "Please write your child's name on their things.",
        'Por favor escriba el nombre de su [hijo(a)|hijo|hija] en sus cosas.',
        '请在孩子的物品上写上姓名。',
        'Xin ghi tên con lên đồ dùng.',
        'يرجى كتابة اسم طفلكم على أغراضه.',
      ],
      ['We found it.', 'Lo encontramos.', '我们找到了。', 'Chúng tôi đã tìm thấy rồi.', 'وجدناه.'],
    ],
  },
  {
    topic: 'supplies',
    from: 'family',
    phrases: [
      [
        'What does my child need to bring?',
        '¿Qué tiene que llevar mi [hijo(a)|hijo|hija]?',
        '我的孩子需要带什么？',
        'Con tôi cần mang theo những gì?',
        'ماذا يجب أن يُحضر طفلي؟',
      ],
      [
        'My child forgot their lunch.',
        'Mi [hijo(a)|hijo|hija] olvidó su almuerzo.',
        '我的孩子忘了带午餐。',
        'Con tôi quên mang bữa trưa.',
        'نسي طفلي غداءه.',
      ],
      [
        'My child lost a jacket.',
        'Mi [hijo(a)|hijo|hija] perdió una chaqueta.',
        '我的孩子丢了一件外套。',
        'Con tôi bị mất áo khoác.',
        'فقد طفلي سترته.',
      ],
      ['I will send it {when}.', 'Lo enviaré {when}.', '我{when}让孩子带去。', 'Tôi sẽ gửi {when}.', 'سأرسله {when}.'],
    ],
  },
];
