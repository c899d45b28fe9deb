import { type Problem, type ProblemCode, PROBLEMS } from '@field-agent/contract';

type FieldFault = NonNullable<Problem['fields']>[number];

/** A use case's "no", by its code in the catalogue. Thrown inside a transaction, it undoes that too. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, detail?: string, extra?: Pick<Problem, 'fields' | 'receipt'>) {
    const [status, title] = PROBLEMS[code];
    super(detail ?? title);
    this.problem = { type: `/docs#${code}`, title, status, code, detail: this.message, ...extra };
  }
}

/** Each message continues its field's name: "fee", "has too many decimals". */
export function invalidFields(fields: FieldFault[]): Refusal {
  return new Refusal('invalid_fields', fields.map(({ field, message }) => `${field} ${message}`).join('; '), {
    fields,
  });
}

export function invalidField(field: string, message: string): Refusal {
  return invalidFields([{ field, message }]);
}

export function notFound(what: string): Refusal {
  return new Refusal('not_found', `There is no such ${what}`);
}

/** For a check that throws, where the refusal has to be returned. */
export function orRefusal<Value>(check: () => Value): Value | Refusal {
  try {
    return check();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
