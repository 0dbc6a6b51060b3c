import { randomUUID } from 'node:crypto';
import { fireEvent } from 'expo-router/testing-library';
import { openApp, screen } from './support/app';
import { aClass, send } from './support/school';

// Every message, comment and story draws its words through this.
const mockDrawn: string[] = [];
jest.mock('@/ui/LinkedText', () => {
  const { LinkedText } = jest.requireActual('@/ui/LinkedText');
  return {
    LinkedText(props) {
      mockDrawn.push(props.children);
      return <LinkedText {...props} />;
    },
  };
});

/** Types in one turn, so that no reply from the server can be the cause of what is drawn. */
async function expectNoRowDrawn(label: string, rowText: string): Promise<void> {
  await screen.findByText(rowText);
  const field = await screen.findByPlaceholderText(label);
  expect(mockDrawn.splice(0)).toContain(rowText);
  for (const text of ['T', 'Th', 'Tha']) {
    fireEvent.changeText(field, text);
    expect(field).toHaveDisplayValue(text);
  }
  expect(mockDrawn).toEqual([]);
}

test('a keystroke draws no message of the thread', async () => {
  const { parent, teacherLogin, threadId } = await aClass();
  await send(parent, threadId, 'Ana will be late');
  await openApp(`/messages/${threadId}`, teacherLogin);
  await expectNoRowDrawn('Message', 'Ana will be late');
});

test('a keystroke draws neither the story nor its comments', async () => {
  const { teacher, classId, parentLogin } = await aClass();
  const storyId = randomUUID();
  await teacher('POST /api/stories', { body: { id: storyId, classIds: [classId], text: 'Beans', photos: [] } });
  await teacher('POST /api/stories/:storyId/comments', {
    params: { storyId },
    body: { id: randomUUID(), text: 'They have sprouted' },
  });
  await openApp(`/stories/${storyId}`, parentLogin);
  await expectNoRowDrawn('Write a comment', 'They have sprouted');
});
