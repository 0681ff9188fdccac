// One student, and the row that every form of these cells must give.
export const header = ['Name', 'Document ID', 'Birth date', 'Phone', 'Balance', 'Due date'];
export const values = ["Lia D'Ávila", '00123456789', '2011-03-25', '11 96123-4567', '1250.50', '2027-02-20'];
export const expectedRow = {
  status: 'new',
  fullName: "Lia D'Ávila",
  docId: '00123456789',
  birthDate: '2011-03-25',
  phone: '+5511961234567',
  balance: { amount: '1250.50', dueDate: '2027-02-20' },
};

export function toText(rows: string[][], delimiter = ',', lineEnd = '\n') {
  return rows.map((cells) => cells.join(delimiter) + lineEnd).join('');
}

export function replaceValue(column: string, value: string) {
  return toText([header, values.with(header.indexOf(column), value)], ';');
}
