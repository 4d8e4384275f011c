/** HTML that the app wrote. Only `markup` makes it, so a user's text can never pass for it. */
export interface Markup {
  source: string;
}

export type Content = Markup | string | false | null | undefined | readonly Content[];

/** A template tag that escapes every string put into it, and leaves out what is false or missing. */
export function markup(template: TemplateStringsArray, ...values: Content[]): Markup {
  return { source: template.map((part, index) => part + sourceOf(values[index])).join('') };
}

function sourceOf(content: Content): string {
  if (!content) return '';
  if (typeof content === 'string') {
    return content.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'source' in content ? content.source : content.map(sourceOf).join('');
}
