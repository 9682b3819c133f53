import { openURL } from 'expo-linking';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import { showToast } from './Toast';
import { useTheme } from '../styles/theme';
import { fontFamilies, textVariants } from '../styles/typography';

/** An image would make the phone fetch an address chosen by the text's author. */
const markdownParser = MarkdownIt({ typographer: true, html: false }).disable(['image']);

function openHttpsLink(url: string): boolean {
  if (url.startsWith('https://')) openURL(url).catch(() => showToast(`Couldn’t open ${url}`));
  // `false` stops the library from opening the URL itself.
  return false;
}

interface MarkdownTextProps {
  /** `body` matches secondary body text; `label` is larger, for the main text of a screen. */
  variant?: 'label' | 'body';
  children: string;
}

export function MarkdownText({ variant = 'label', children }: MarkdownTextProps) {
  const { colors } = useTheme();
  const heading = { ...textVariants.heading, marginTop: 12, marginBottom: 4 };
  const inset = { backgroundColor: colors.surfaceInset, borderColor: colors.border };
  const style = {
    body: {
      ...textVariants[variant],
      fontFamily: fontFamilies.regular,
      color: variant === 'body' ? colors.textSecondary : colors.text,
    },
    paragraph: { marginTop: 4, marginBottom: 4 },
    strong: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
    link: { color: colors.primaryText },
    heading1: heading,
    heading2: heading,
    heading3: heading,
    blockquote: inset,
    code_inline: inset,
    code_block: inset,
    fence: inset,
    hr: { backgroundColor: colors.border },
    table: { borderColor: colors.border },
    tr: { borderColor: colors.border },
  } as const;
  return (
    <Markdown markdownit={markdownParser} onLinkPress={openHttpsLink} style={style}>
      {children}
    </Markdown>
  );
}
