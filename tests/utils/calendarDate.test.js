import {
  addCalendarMonths,
  formatCalendarDate,
  toCalendarDate,
  toLocalDate,
} from "@/utils/calendarDate";
import { getWarrantyLabel } from "@/utils/warranty";

const TIME_ZONES = ["America/Los_Angeles", "Europe/Berlin", "Pacific/Auckland"];

test("setTimeZone changes the offset that the other tests rely on", () => {
  setTimeZone("America/Los_Angeles");

  expect(toLocalDate("2024-03-23").toISOString()).toBe("2024-03-23T07:00:00.000Z");
});

test.each(TIME_ZONES)("formats the same day in %s", (timeZone) => {
  setTimeZone(timeZone);

  expect(formatCalendarDate("2024-03-23", "en-GB")).toBe("23 Mar 2024");
});

test.each(TIME_ZONES)("three round trips through the picker keep the day in %s", (timeZone) => {
  setTimeZone(timeZone);
  const passThroughPicker = (calendarDate) => toCalendarDate(toLocalDate(calendarDate));

  expect(passThroughPicker(passThroughPicker(passThroughPicker("2026-06-07")))).toBe("2026-06-07");
});

test("counts whole days across a clock change", () => {
  setTimeZone("Europe/Berlin");

  expect(getWarrantyLabel({ warrantyExpiry: "2027-04-01" }, "2027-03-22")).toBe(
    "Expires in 10 days",
  );
});

test("2024-02-29 plus 2 years is 2026-02-28", () => {
  expect(addCalendarMonths("2024-02-29", 24)).toBe("2026-02-28");
});

test.each([
  [{ warrantyExpiry: "2027-02-10" }, "Active"],
  [{ warrantyExpiry: "2027-02-09" }, "Expires in 30 days"],
  [{ warrantyExpiry: "2027-01-11" }, "Expires in 1 day"],
  [{ warrantyExpiry: "2027-01-10" }, "Expires today"],
  [{ warrantyExpiry: "2027-01-09" }, "Expired"],
  [{ hasLifetimeWarranty: true }, "Lifetime"],
  [{ warrantyExpiry: null }, null],
])("on 2027-01-10 the badge of %j is %j", (item, expectedLabel) => {
  expect(getWarrantyLabel(item, "2027-01-10")).toBe(expectedLabel);
});
