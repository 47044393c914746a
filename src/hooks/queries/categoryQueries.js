import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { queryKeys } from "./queryKeys";
import { useRecordMutation } from "./useRecordMutation";

export function useCategoriesQuery() {
  const { categoryService } = useServices();
  return useQuery({ queryKey: queryKeys.categories, queryFn: categoryService.listCategories });
}

export function useCategoryCountsQuery() {
  const { categoryService } = useServices();
  return useQuery({
    queryKey: queryKeys.categoryCounts,
    queryFn: categoryService.countItemsByCategory,
  });
}

export function useSaveCategoryMutation() {
  const { categoryService } = useServices();
  return useRecordMutation(categoryService.saveCategory, { meta: { showsOwnError: true } });
}

export function useFindOrCreateCategoryMutation() {
  return useRecordMutation(useServices().categoryService.findOrCreateCategory);
}

export function useDeleteCategoryMutation() {
  return useRecordMutation(useServices().categoryService.deleteCategoryById);
}
