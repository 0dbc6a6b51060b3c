import { expect, test } from 'vitest';
import { anEvent } from '../../testing/classroom';
import { useMailbox } from '../../testing/outside';
import { aClass, aPerson, join, PASSWORD } from '../../testing/people';
import { useServer } from '../../testing/server';

const mailbox = useMailbox();
const server = useServer(() => mailbox.settings);

test.each([
  ['es', /^Nuevo evento: Zoo, vie,? 12 may,? 9:00$/, 'Confirme su correo electrónico'],
  ['es-MX', /^Nuevo evento: Zoo/, 'Confirme su correo electrónico'],
  ['zh-Hans', /^新活动：Zoo，5月12日/, '确认您的邮箱地址'],
  ['vi', /^Sự kiện mới: Zoo/, 'Xác nhận địa chỉ email'],
  ['ar', /^فعالية جديدة: Zoo، الجمعة/, 'أكّد بريدك الإلكتروني'],
  ['so', /^New event: Zoo, Fri, May 12/, 'Confirm your email address'],
])(
  'notifications and mail reach a reader of %s in their language, or else in English',
  async (language, title, subject) => {
    const room = await aClass(server, { parents: 0 });
    const parent = await join(await aPerson(server, { role: 'parent' }, language), room);
    await anEvent(room);
    const email = `${parent.id}@home.example`;
    await parent.api('POST /api/me/email', { body: { email, password: PASSWORD } });
    await server.settle();
    const { items } = await parent.api('GET /api/notifications');
    expect(items.find(({ topic }) => topic === 'calendar').title).toMatch(title);
    expect(mailbox.of(email).map((mail) => mail.subject)).toEqual([subject]);
  },
);
