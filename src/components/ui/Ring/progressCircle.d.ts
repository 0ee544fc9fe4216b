// The package publishes types only for its index module.
declare module 'react-native-progress/Circle' {
    export { Circle as ProgressCircle } from 'react-native-progress';
}
