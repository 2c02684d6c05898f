interface FieldSchema {
  type?: string;
  enum?: string[];
}

interface ControlDescription {
  summary: string;
  input: { properties: Record<string, FieldSchema> };
}

const TABLE_COLUMNS: Record<string, string[]> = {
  listMessages: ['time', 'customerId', 'text'],
  listOrders: [
    'orderNumber',
    'accountId',
    'securityId',
    'side',
    'type',
    'limitPrice',
    'filledQty',
    'quantity',
    'status',
  ],
};
const REFRESH_INTERVAL_MS = 1000;

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.append(...children);
  return element;
}

async function runControl(name: string, input: object): Promise<unknown> {
  const response = await fetch(`/controls/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(input),
  });
  return response.json();
}

function createField(
  name: string,
  schema: FieldSchema,
): { label: HTMLElement; readEntry: () => [string, unknown] } {
  const input = Object.assign(createElement('input'), {
    type: schema.type === 'boolean' ? 'checkbox' : 'text',
  });
  const field = schema.enum
    ? createElement('select', ...schema.enum.map((option) => createElement('option', option)))
    : input;

  function readValue(): unknown {
    if (schema.type === 'boolean') return input.checked;
    if (field.value.trim() === '') return undefined;
    return schema.type === 'number' || schema.type === 'integer'
      ? Number(field.value)
      : field.value.trim();
  }
  return { label: createElement('label', name, field), readEntry: () => [name, readValue()] };
}

function createForm(name: string, { summary, input }: ControlDescription): HTMLFormElement {
  const fields = Object.entries(input.properties)
    .filter(([, schema]) => schema.type !== 'array')
    .map((entry) => createField(...entry));
  const output = createElement('output');
  const form = createElement(
    'form',
    createElement('h3', name),
    createElement('p', summary),
    ...fields.map(({ label }) => label),
    createElement('button', 'Run'),
    output,
  );
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    void runControl(name, Object.fromEntries(fields.map(({ readEntry }) => readEntry()))).then(
      (result) => {
        output.value = result === null ? 'Done' : JSON.stringify(result);
      },
    );
  });
  return form;
}

async function refreshTables(): Promise<void> {
  for (const [name, columns] of Object.entries(TABLE_COLUMNS)) {
    const rows = (await runControl(name, {})) as Record<string, string | null>[];
    const header = createElement('tr', ...columns.map((column) => createElement('th', column)));
    const body = rows.map((row) =>
      createElement('tr', ...columns.map((column) => createElement('td', row[column] ?? ''))),
    );
    const table = Object.assign(createElement('table', header, ...body), { id: name });
    // Replacing an unchanged table would clear a selection, such as a code being copied.
    if (!table.isEqualNode(document.getElementById(name)))
      document.getElementById(name)?.replaceWith(table);
  }
}

const descriptions = (await (await fetch('/controls')).json()) as Record<
  string,
  ControlDescription
>;
const forms = Object.entries(descriptions)
  .filter(([name]) => !(name in TABLE_COLUMNS))
  .map((entry) => createForm(...entry));
document.getElementById('controls')?.append(...forms);
await refreshTables();
setInterval(() => void refreshTables(), REFRESH_INTERVAL_MS);

export {};
