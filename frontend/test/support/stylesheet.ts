// NativeWind compiles the stylesheet in Metro, which Jest does not run.
export {}
