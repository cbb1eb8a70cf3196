interface CardParameters {
  cardId: string;
}

export type RootStackParameters = {
  OnboardingLanguage: undefined;
  OnboardingConsent: undefined;
  Home: undefined;
  Write: CardParameters;
  Translation: CardParameters;
  Practice: CardParameters;
  CardMaker: CardParameters;
  WriteItOut: CardParameters;
  PhotoCrop: CardParameters;
  CardSaved: CardParameters;
  CopyMode: CardParameters;
  Print: CardParameters;
  Review: undefined;
  Alphabet: undefined;
  JamoPractice: { jamo: string };
  Premium: undefined;
  Account: undefined;
  Settings: undefined;
  Consent: undefined;
  Privacy: undefined;
};

// Types useNavigation everywhere, so that screens and features need no import from this layer.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParameters {}
  }
}
