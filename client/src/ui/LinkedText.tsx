import { Linking, Text as NativeText, Platform } from 'react-native';
import { type TextProps, UserText } from './Text';

/** Web addresses only, and without the punctuation that a sentence puts after one. */
const ADDRESS = /((?:https?:\/\/|www\.)[^\s<>"]*[^\s<>".,;:!?)\]'’”。，])/i;

function Address({ text }: { text: string }) {
  const href = /^www/i.test(text) ? `https://${text}` : text;
  const opens = Platform.select<object>({
    web: { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } },
    default: { onPress: () => Linking.openURL(href) },
  });
  return (
    <NativeText role="link" style={{ textDecorationLine: 'underline' }} {...opens}>
      {text}
    </NativeText>
  );
}

/** What a person wrote, with its web addresses tappable. */
export function LinkedText({ children, ...props }: Omit<TextProps, 'children'> & { children: string }) {
  const parts = children.split(ADDRESS).map((text, index) => (index % 2 ? <Address key={index} text={text} /> : text));
  return (
    <UserText selectable marked={parts} {...props}>
      {children}
    </UserText>
  );
}
