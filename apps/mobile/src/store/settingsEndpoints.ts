import type { Preferences, ThemeSettings } from "@oftmet/domain";
import { api, createQueryFn } from "./api";

export const {
  useGetPreferencesQuery,
  useGetThemeSettingsQuery,
  useUpdatePreferencesMutation,
  useUpdateThemeSettingsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getThemeSettings: build.query<ThemeSettings, void>({
      queryFn: createQueryFn(({ useCases }) => useCases.getThemeSettings()),
      providesTags: [{ type: "settings", id: "theme" }],
    }),
    updateThemeSettings: build.mutation<void, Partial<ThemeSettings>>({
      queryFn: createQueryFn(({ useCases }, changes) => useCases.updateThemeSettings(changes)),
    }),
    getPreferences: build.query<Preferences, void>({
      queryFn: createQueryFn(({ useCases }) => useCases.getPreferences()),
      providesTags: [{ type: "settings", id: "preferences" }],
    }),
    updatePreferences: build.mutation<void, Partial<Preferences>>({
      queryFn: createQueryFn(({ useCases }, changes) => useCases.updatePreferences(changes)),
    }),
  }),
});
