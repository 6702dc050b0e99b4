import { screen } from '@testing-library/react-native';
import type { ViewRenderer } from '../fakes/fakeMedia';

/** Jest draws nothing, so a capture records the view's text, one line for each Text. */
export const readViewText: ViewRenderer = async view => {
  const element = screen.UNSAFE_root.find((node: { instance: unknown }) => node.instance === view);
  const textNodes: { children: unknown[] }[] = element.findAll(
    (node: { type: unknown }) => node.type === 'Text',
  );
  return { text: textNodes.map(node => node.children.join('')).join('\n') };
};
