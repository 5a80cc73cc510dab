/** The product ID in App Store Connect and in the Play Console. */
export const PRO_PRODUCT_ID = 'canasta_pro';
