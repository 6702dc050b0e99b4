import type { Money, Rate } from '../../src/domain/units';

// All names are fictional, and the phone numbers lie in the range reserved for fiction.

interface DemoCustomer {
  name: string;
  address: string;
  openingBalance?: Money;
  creditLimit?: Money;
}

export const CUSTOMERS: readonly DemoCustomer[] = [
  { name: 'Riverside Café', address: '4 Mill Quay' },
  { name: 'Corner Bakery', address: '71 Albert Road', creditLimit: 300_000 },
  { name: 'Lighthouse Guest House', address: '2 Beacon Hill' },
  { name: 'Little Acorns Nursery', address: '15 Orchard Lane' },
  { name: 'The Anchor Inn', address: '30 Dock Street', openingBalance: 18_500 },
  { name: 'Nonna Rosa Trattoria', address: '9 Market Square' },
  { name: 'Seaview Sailing Club', address: 'North Pier' },
  { name: 'Green Bowl Deli', address: '112 High Street', creditLimit: 150_000 },
  { name: 'Tidewater Food Truck', address: 'Unit 6, Ropewalk Yard' },
];

export const SUPPLIERS = [
  {
    name: 'Northside Wholesale',
    address: 'Unit 12, Northside Trading Estate',
    categoryNames: ['Pantry', 'Snacks', 'Household'],
  },
  { name: 'Valley Farm Produce', address: 'Valley Farm', categoryNames: ['Fresh', 'Dairy'] },
  { name: 'Bluewater Drinks', address: '8 Brewery Road', categoryNames: ['Drinks'] },
  { name: 'Stonemill Breads', address: '3 Granary Row', categoryNames: ['Bakery'] },
];

export const MEMBERS: readonly { name: string; discountRate: Rate }[] = [
  { name: 'Maria Santos', discountRate: 9000 },
  { name: 'James Okafor', discountRate: 9500 },
  { name: 'Mei Lin', discountRate: 9500 },
  { name: 'Priya Nair', discountRate: 10_000 },
  { name: 'Tom Becker', discountRate: 9000 },
  { name: 'Amina Yusuf', discountRate: 10_000 },
];

export function getFictionalPhone(index: number): string {
  return `+1 202 555 01${String(index).padStart(2, '0')}`;
}
