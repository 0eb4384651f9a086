import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInParamList = {
  Email: undefined;
  Code: { email: string };
};

export type SignInScreenProps<Name extends keyof SignInParamList> = NativeStackScreenProps<
  SignInParamList,
  Name
>;
