import type { EInvoice } from '@mizan/domain/api/eInvoicing';
import { leftToRight } from '../../ui/format';
import { strings } from './strings';

/** A published rule's number can be looked up. The gateway's other codes are for programs. */
export function gatewayText({ code, message }: EInvoice['messages'][number]): string {
  if (!message) return strings.onlyCode(leftToRight(code));
  return code.startsWith('BR-') ? `${message}\n${strings.rule(leftToRight(code))}` : message;
}
