import { faker } from "@faker-js/faker/locale/en";
import { toCalendarDate } from "@/utils/calendarDate";

const LOCATIONS = ["Garage", "Workshop", "Office", "Kitchen", "Attic", "Büro", "Étagère 2", "倉庫"];
const NAME_SUFFIXES = ["Größe M", "édition spéciale", "для дома", "炊飯器", "Mk 2", "Mk 10"];
const CURRENCIES = ["USD", "USD", "USD", "USD", "USD", "USD", "EUR", "JPY"];
const POOL_SIZE = 300;

/** Returns `itemCount` varied items that satisfy `itemSchema`. Equal arguments give equal items. */
export function generateItems({ itemCount, categoryIds = [], now, seed = 1 }) {
  faker.seed(seed);
  const { arrayElement: pickValue, multiple: repeatValue } = faker.helpers;
  const generateOptional = (probability, generateValue) =>
    faker.helpers.maybe(generateValue, { probability }) ?? null;
  const brands = repeatValue(() => faker.company.name(), { count: POOL_SIZE });
  const shops = repeatValue(() => `${faker.location.city()} Supply`, { count: POOL_SIZE });
  const generatePastDate = () => faker.date.past({ years: 8, refDate: now });
  const generateCode = (length) => faker.string.alphanumeric({ length, casing: "upper" });

  return Array.from({ length: itemCount }, () => {
    const purchaseDate = generateOptional(0.8, () => toCalendarDate(generatePastDate()));
    const warrantyStart = purchaseDate ? `${purchaseDate}T23:59:59` : now;
    const createdAt = generatePastDate().toISOString();
    const nameSuffix = generateOptional(0.1, () => ` ${pickValue(NAME_SUFFIXES)}`) ?? "";
    return {
      id: faker.string.uuid(),
      name: faker.commerce.productName() + nameSuffix,
      brand: generateOptional(0.9, () => pickValue(brands)),
      model: generateOptional(0.8, () => `${generateCode(3)}-${faker.string.numeric(3)}`),
      serial: generateOptional(0.8, () => `${generateCode(4)}-${generateCode(8)}`),
      barcode: generateOptional(0.4, () => faker.commerce.isbn({ variant: 13, separator: "" })),
      categoryId: generateOptional(categoryIds.length > 0 ? 0.9 : 0, () => pickValue(categoryIds)),
      purchaseDate,
      purchasePlace: generateOptional(0.7, () => pickValue(shops)),
      priceMinor: generateOptional(0.85, () => faker.number.int({ min: 199, max: 250_000 })),
      currency: pickValue(CURRENCIES),
      quantity: generateOptional(0.05, () => faker.number.int({ min: 2, max: 12 })) ?? 1,
      warrantyExpiry: generateOptional(0.6, () =>
        toCalendarDate(faker.date.future({ years: 5, refDate: warrantyStart })),
      ),
      hasLifetimeWarranty: false,
      storageLocation: generateOptional(0.85, () => pickValue(LOCATIONS)),
      notes: generateOptional(0.35, () => faker.commerce.productDescription()),
      ownershipStatus: generateOptional(0.04, () => pickValue(["sold", "lost"])) ?? "owned",
      ownershipStatusDate: null,
      lookupSource: "none",
      createdAt,
      updatedAt: createdAt,
    };
  });
}
