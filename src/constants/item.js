export const UNCATEGORIZED_LABEL = "Uncategorized";

export const ATTACHMENT_KIND_LABELS = {
  photo: "Photo",
  receipt: "Receipt",
  warranty: "Warranty",
  packaging: "Packaging",
  label: "Label",
  other: "Other",
};

export const OWNERSHIP_STATUS_LABELS = {
  owned: "Owned",
  sold: "Sold",
  lost: "Lost or stolen",
  disposed: "Disposed",
};

export const WARRANTY_STATE_LABELS = {
  active: "Active",
  expiring: "Expiring",
  expired: "Expired",
  none: "None",
};

export const ITEM_SORT_LABELS = {
  dateAdded: "Date added",
  name: "Name",
  purchaseDate: "Purchase date",
  warrantyExpiry: "Warranty expiry",
};

/** In `categoryIds`, null stands for Uncategorized. `location` is compared regardless of case. */
export const EMPTY_FILTERS = {
  categoryIds: [],
  warrantyStates: [],
  ownershipStatuses: [],
  location: null,
  purchasedFrom: null,
  purchasedTo: null,
};
