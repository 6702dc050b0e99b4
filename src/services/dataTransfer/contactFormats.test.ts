import { readValues } from '../../../dev/testing/importSteps';

test('a Google contact gets its joined name, first number and formatted address', async () => {
  const { values, problems } = await readValues(
    `First Name,Middle Name,Last Name,Organization Name,Phone 1 - Label,Phone 1 - Value,Address 1 - Formatted,Address 1 - City
Ana,M.,Ruiz,Acme,Mobile,+34 600 111 222 ::: +34 911 000 000,"Calle Sol 4, Madrid",Madrid
,,,Harbour Foods,Work,'0207 946 0000,,
明,,王,,,,,
,,,,Mobile,555 0100,,`,
    'customers',
  );
  expect(values).toMatchObject([
    { name: 'Ana M. Ruiz', phone: '+34 600 111 222', address: 'Calle Sol 4, Madrid' },
    { name: 'Harbour Foods', phone: '0207 946 0000' },
    { name: '王明' },
  ]);
  expect(problems).toEqual(['5:missingName']);
});

test('an Outlook contact gets the first filled number and one whole address', async () => {
  const { values } = await readValues(
    `Title,First Name,Last Name,Business Street,Business City,Home Street,Home City,Business Phone,Mobile Phone
Mr,Tom,Hale,1 Quay,Hull,2 Lane,York,01482 1,07700 2
,Sue,Day,,,3 Road,Leeds,01132 3,`,
    'suppliers',
  );
  expect(values).toMatchObject([
    { name: 'Tom Hale', phone: '07700 2', address: '1 Quay, Hull' },
    { name: 'Sue Day', phone: '01132 3', address: '3 Road, Leeds' },
  ]);
});

test('"Nombre" beside "Apellidos" is the first name', async () => {
  const { values } = await readValues('Nombre,Apellidos\nAna,Ruiz', 'customers');
  expect(values).toMatchObject([{ name: 'Ana Ruiz' }]);
});

test.each([
  ['customers', 7000],
  ['suppliers', -7000],
] as const)('receivable and payable columns give %s a balance of %d', async (kind, balance) => {
  const { values } = await readValues('Name,Receivable Balance,Payable Balance\nAna,100,30', kind);
  expect(values).toMatchObject([{ balance }]);
});

test('an opening date that is not in ISO form is reported', async () => {
  const { values, problems } = await readValues('Name,Opening date\nAna,01/02/2025', 'customers');
  expect(values).toMatchObject([{ openingDate: undefined }]);
  expect(problems).toEqual(['2:invalidDate']);
});

test('a supplier is named after its company, not its contact', async () => {
  const { values } = await readValues('Company,First name,Last name\nAcme,Bob,Ray', 'suppliers');
  expect(values).toMatchObject([{ name: 'Acme' }]);
});

test("QuickBooks' Customer column outranks its Full name", async () => {
  const { values } = await readValues('Customer,Full name\nAcme,Bob Ray', 'customers');
  expect(values).toMatchObject([{ name: 'Acme' }]);
});

test('a postal code loses the apostrophe that kept its leading zero', async () => {
  const { values } = await readValues("Name,City,Zip\nAnn,Agawam,'01001", 'customers');
  expect(values).toMatchObject([{ address: 'Agawam, 01001' }]);
});
