import NewAccountScreen from "../../screens/signedOut/NewAccountScreen";
import ResetCodeScreen from "../../screens/signedOut/ResetCodeScreen";
import SignInScreen from "../../screens/signedOut/SignInScreen";

export default [
  { name: "SignIn", component: SignInScreen },
  { name: "NewAccount", component: NewAccountScreen },
  { name: "ResetCode", component: ResetCodeScreen }
];
