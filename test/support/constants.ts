export const RUPEES = { currencySymbol: '₹', decimals: 2 };
export const DOLLARS = { currencySymbol: '$', decimals: 2 };

/** The seed of every property test. */
export const PROPERTY_SEED = 20270108;
