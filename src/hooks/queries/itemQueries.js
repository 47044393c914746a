import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { selectItems } from "@/hooks/store/useItemListStore";
import { queryKeys } from "./queryKeys";
import { useRecordMutation } from "./useRecordMutation";

export function useHasAnyItemQuery() {
  const { itemListService } = useServices();
  return useQuery({ queryKey: queryKeys.hasAnyItem, queryFn: itemListService.hasAnyItem });
}

export function useItemPagesQuery(query) {
  const { itemListService } = useServices();
  return useInfiniteQuery({
    queryKey: queryKeys.itemPages(query),
    queryFn: ({ pageParam }) => itemListService.getItemPage(query, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useOwnedSummaryQuery(today, { enabled }) {
  const { itemListService } = useServices();
  return useQuery({
    queryKey: queryKeys.ownedSummary(today),
    queryFn: () => itemListService.getOwnedSummary(today),
    placeholderData: keepPreviousData,
    enabled,
  });
}

export function useItemQuery(itemId) {
  const { itemService } = useServices();
  return useQuery({
    queryKey: queryKeys.item(itemId),
    queryFn: () => itemService.getItemById(itemId),
    gcTime: 0,
  });
}

export function useFieldValuesQuery(field, { enabled = true } = {}) {
  const { itemService } = useServices();
  return useQuery({
    queryKey: queryKeys.fieldValues(field),
    queryFn: () => itemService.listFieldValues(field),
    enabled,
  });
}

export function useSelectAllMutation() {
  const { itemListService } = useServices();
  return useMutation({ mutationFn: itemListService.listMatchingItemIds, onSuccess: selectItems });
}

export function useSaveItemMutation() {
  return useRecordMutation(useServices().itemService.saveItem, { meta: { showsOwnError: true } });
}

export function useUpdateItemsMutation() {
  const { itemService } = useServices();
  return useRecordMutation(({ itemIds, changes }) =>
    itemService.updateItemsByIds(itemIds, changes),
  );
}

export function useDeleteItemsMutation() {
  return useRecordMutation(useServices().itemService.deleteItemsByIds);
}

export function useDeleteAttachmentMutation() {
  return useRecordMutation(useServices().itemService.deleteAttachment);
}
