import { Platform, type AccessibilityProps } from 'react-native';
import { spokenMath } from '@/services/tasks/taskWords';

/** Screen readers skip or misread these. */
const SIGNS = /[+−×÷=²]/;

export const hasSigns = (text: string) => SIGNS.test(text);

/** Has a screen reader say `text`, with its signs in words, instead of a view's content. */
export const spokenAs = (text: string): AccessibilityProps => ({
  'aria-label': hasSigns(text) ? spokenMath(text) : text,
  // In a browser, only the role of a picture lets a label replace the content.
  role: Platform.OS === 'web' ? 'img' : undefined,
});
