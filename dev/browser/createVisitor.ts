import type { Page } from 'playwright-core';

/** Someone using the preview, who finds things by their Arabic labels. */
export interface Visitor {
  page: Page;
  tap(name: string | RegExp): Promise<void>;
  type(label: string, text: string): Promise<void>;
  see(text: string | RegExp): Promise<void>;
  back(): Promise<void>;
  signIn(email: string): Promise<void>;
}

const tappableRoles = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch'] as const;

export function createVisitor(page: Page, lastCode: () => string): Visitor {
  async function tap(name: string | RegExp): Promise<void> {
    // Not by its role, which a sheet gets only once it has faded in.
    const sheet = page.locator('[aria-modal]');
    const area = (await sheet.count()) > 0 ? sheet.last() : page;
    const targets = tappableRoles.map((role) => area.getByRole(role, { name, exact: true }));
    await targets
      .reduce((any, target) => any.or(target))
      .first()
      .click();
  }

  const type = (name: string, text: string): Promise<void> =>
    page.getByRole('textbox', { name, exact: true }).last().fill(text);

  return {
    page,
    tap,
    type,
    see: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    back: () => tap(/back$/i),
    async signIn(email) {
      await type('البريد الإلكتروني', email);
      await tap('أرسل الرمز');
      await page.getByText('تحقق من بريدك').waitFor();
      await type('رمز الدخول', lastCode());
      await tap('دخول');
    },
  };
}
