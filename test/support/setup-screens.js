// Nothing is laid out under Jest, so FlashList is told that it has the size of a phone.
require('@shopify/flash-list/jestSetup');
